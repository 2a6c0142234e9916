/** Checks content/ and writes assets/content/. */
import { formatCoverage, measureCoverage } from "./coverage";
import { lintContent } from "./lint";
import { exitOnErrors, loadContent } from "./load";
import { writeBundle } from "./write-bundle";

const source = loadContent();
exitOnErrors(lintContent(source));
writeBundle(source);
for (const { id } of source.syllabus.exams) {
  const objectives = source.objectives.filter(({ examId }) => examId === id);
  console.log(formatCoverage(`Exam ${id}`, measureCoverage(objectives)));
}
