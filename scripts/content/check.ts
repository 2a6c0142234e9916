/** Checks the selected objectives against the whole bank and writes nothing. */
import { formatCoverage, measureCoverage } from "./coverage";
import { lintContent } from "./lint";
import { exitOnErrors, loadContent } from "./load";

const selectors = process.argv.slice(2);
const { objectives, errors } = loadContent(selectors);
exitOnErrors(errors);
console.log(
  formatCoverage(selectors.join(" ") || "All exams", measureCoverage(objectives)),
);
exitOnErrors(
  lintContent(loadContent()).filter((error) =>
    objectives.some(({ id }) => error.includes(`/${id}/`)),
  ),
);
