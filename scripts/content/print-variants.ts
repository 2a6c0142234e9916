/** Prints what each answer pattern on the command line expands to. */
import { getAcceptedAnswers } from "./variants";

for (const pattern of process.argv.slice(2)) {
  const variants = getAcceptedAnswers({
    answers: [pattern],
    also: [],
    command: "any",
    sudo: false,
  });
  console.log(`${variants.join("\n")}\n${variants.length} variants`);
}
