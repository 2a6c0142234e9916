/**
 * `export SELECTORS` prints items without keys, explanations or telling ids.
 * `grade SELECTORS --answers FILE` lists where a solver's answers disagree with the keys.
 * `--sample N --seed TEXT` narrows both to the same random items.
 */
import { createHash } from "node:crypto";
import { parseArgs } from "node:util";
import { z } from "zod";

import { gradeTypedAnswer } from "@/lib/study/command-match";
import type { ChoiceQuestion, Question } from "@/types/content";
import { exitOnErrors, listEntries, loadContent, readYamlFile } from "./load";

const OPTION_LETTERS = "ABCD";
const answersSchema = z.record(z.string(), z.union([z.string(), z.array(z.string())]));

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    answers: { type: "string" },
    sample: { type: "string", default: "Infinity" },
    seed: { type: "string", default: "" },
  },
});

function hashWithSeed(text: string): string {
  return createHash("sha256")
    .update(values.seed + text)
    .digest("hex")
    .slice(0, 7);
}

function sortByHash<T>(items: T[], getKey: (item: T) => string): T[] {
  return items.toSorted((a, b) =>
    hashWithSeed(getKey(a)).localeCompare(hashWithSeed(getKey(b))),
  );
}

function getOptionOrder({ id, options }: ChoiceQuestion): number[] {
  return sortByHash([...options.keys()], (index) => `${id}:${index}`);
}

function formatQuestion(question: Question): string {
  const form =
    question.kind === "choice"
      ? `choose ${question.correctIdx.length}`
      : `type a ${question.answerForm}`;
  const listing = /\n```\n[\s\S]*```$/.exec(question.promptEn)?.[0] ?? "";
  const options =
    question.kind === "choice"
      ? getOptionOrder(question).map((optionIndex, position) => {
          const texts = new Set([
            question.options[optionIndex],
            question.optionsJa[optionIndex],
          ]);
          return `${OPTION_LETTERS[position]}. ${[...texts].join(" / ")}`;
        })
      : [];
  const prompts = [question.promptJa.replace(listing, ""), question.promptEn];
  return [`# ${hashWithSeed(question.id)} (${form})`, ...prompts, ...options, ""].join(
    "\n",
  );
}

function findDisagreements(question: Question, givenAnswers: string[]): string[] {
  if (givenAnswers.length === 0) return ["not answered"];
  if (question.kind === "command") {
    return givenAnswers
      .filter(
        (answer) => gradeTypedAnswer(answer, question.acceptedAnswers) !== "correct",
      )
      .map((answer) => `refused "${answer}"; key "${question.shownAnswers[0]}"`);
  }
  const key = getOptionOrder(question)
    .flatMap((optionIndex, position) =>
      question.correctIdx.includes(optionIndex) ? OPTION_LETTERS[position] : [],
    )
    .join("");
  const given = [...givenAnswers.join("")].sort().join("");
  return given === key ? [] : [`answered ${given}; key ${key}`];
}

function printGrades(questions: Question[], answersFile: string): void {
  const answers = answersSchema.parse(readYamlFile(answersFile));
  const totals = { choice: { given: 0, agreed: 0 }, command: { given: 0, agreed: 0 } };
  for (const question of questions) {
    const hash = hashWithSeed(question.id);
    const givenAnswers = [answers[hash] ?? []].flat();
    const disagreements = findDisagreements(question, givenAnswers);
    const givenCount = question.kind === "choice" ? 1 : Math.max(1, givenAnswers.length);
    totals[question.kind].given += givenCount;
    totals[question.kind].agreed += givenCount - disagreements.length;
    for (const cause of disagreements) console.log(`${hash} ${question.id}: ${cause}`);
  }
  console.log(`${questions.length} items`);
  console.log(`choice keys agreed: ${totals.choice.agreed} of ${totals.choice.given}`);
  console.log(
    `typed answers accepted: ${totals.command.agreed} of ${totals.command.given}`,
  );
}

const [action, ...selectors] = positionals;
const { objectives, errors } = loadContent(selectors);
exitOnErrors(errors);
const allQuestions = listEntries(objectives).map(({ question }) => question);
const questions = sortByHash(allQuestions, ({ id }) => id).slice(
  0,
  Number(values.sample),
);

if (action === "export") console.log(questions.map(formatQuestion).join("\n"));
else if (action === "grade" && values.answers) printGrades(questions, values.answers);
else exitOnErrors(["usage: export SELECTORS, or grade SELECTORS --answers FILE"]);
