import type { DayKey } from "@/types/progress";
import { countDaysBetween } from "./calendar";
import type { StudyContext } from "./context";
import { summarizeProgress } from "./progress-summary";

export interface StudyPace {
  /** Zero on the day of the exam and negative after it. */
  daysLeft: number;
  /** Finishes the exam's unanswered questions by the day before it. */
  newQuestionsPerDay: number;
}

export function getStudyPace(
  context: StudyContext,
  examId: string,
  examDay: DayKey,
): StudyPace {
  const { total, answered } = summarizeProgress(context, `exam:${examId}`);
  const daysLeft = countDaysBetween(context.today, examDay);
  return {
    daysLeft,
    newQuestionsPerDay: Math.ceil((total - answered) / Math.max(1, daysLeft)),
  };
}
