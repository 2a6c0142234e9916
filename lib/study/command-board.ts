import type { QuestionRef } from "@/lib/catalog/catalog";
import { groupBy } from "@/lib/group-by";
import { foldKeyboardInput } from "./command-match";
import { listUnlockedQuestions } from "./context";
import type { StudyContext } from "./context";
import { getRecallLevel, RECALL_LEVELS } from "./recall-speed";
import type { RecallLevel } from "./recall-speed";

export interface CommandSummary {
  command: string;
  /** The level of its weakest drill. */
  level: RecallLevel;
  levelCounts: Record<RecallLevel, number>;
  questionIds: string[];
  examIds: string[];
}

function summarizeCommand(
  { states }: StudyContext,
  command: string,
  drills: QuestionRef[],
): CommandSummary {
  const questionIds = drills.map(({ id }) => id);
  const levelCounts = { learning: 0, new: 0, recalled: 0, instant: 0 };
  for (const id of questionIds) levelCounts[getRecallLevel(states.get(id))] += 1;
  const level = RECALL_LEVELS.find((candidate) => levelCounts[candidate] > 0) ?? "new";
  return {
    command,
    level,
    levelCounts,
    questionIds,
    examIds: drills.map(({ path }) => path.exam.id),
  };
}

/** Weakest first; within a level, the command with more drills at that level first. */
export function buildCommandBoard(context: StudyContext): CommandSummary[] {
  return [...groupBy(listUnlockedQuestions(context), ({ command }) => command)]
    .flatMap(([command, drills]) =>
      command ? summarizeCommand(context, command, drills) : [],
    )
    .sort(
      (a, b) =>
        RECALL_LEVELS.indexOf(a.level) - RECALL_LEVELS.indexOf(b.level) ||
        b.levelCounts[b.level] - a.levelCounts[a.level],
    );
}

/** An exact name comes first, so that `ls` is not buried under `lsblk` and `lsof`. */
export function searchCommandBoard(
  board: CommandSummary[],
  query: string,
): CommandSummary[] {
  const name = foldKeyboardInput(query).trim().toLowerCase();
  const matches = board.filter(({ command }) => command.toLowerCase().includes(name));
  return matches.sort((a, b) => Number(b.command === name) - Number(a.command === name));
}

export function listSpeedRoundIds(context: StudyContext): string[] {
  return listUnlockedQuestions(context)
    .filter(
      ({ id, kind }) =>
        kind === "command" && getRecallLevel(context.states.get(id)) === "recalled",
    )
    .map(({ id }) => id);
}
