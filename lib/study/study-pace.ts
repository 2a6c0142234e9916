import type { DayKey } from "@/types/progress";
import { countDaysBetween } from "./calendar";
import type { StudyContext } from "./context";

export interface StudyPace {
  /** Zero on the day of the exam and negative after it. */
  daysLeft: number;
  /** Finishes the exam's unanswered questions by the day before it. It holds all day. */
  newQuestionsPerDay: number;
  newQuestionsToday: number;
}

export function getStudyPace(
  { catalog, states, today }: StudyContext,
  examId: string,
  examDay: DayKey,
): StudyPace {
  const firstDays = catalog.questions
    .filter(({ path }) => path.exam.id === examId)
    .map(({ id }) => states.get(id)?.firstDay);
  const unansweredCount = firstDays.filter((day) => day === undefined).length;
  const newQuestionsToday = firstDays.filter((day) => day === today).length;
  const daysLeft = countDaysBetween(today, examDay);
  const newQuestionsPerDay = Math.ceil(
    (unansweredCount + newQuestionsToday) / Math.max(1, daysLeft),
  );
  return { daysLeft, newQuestionsPerDay, newQuestionsToday };
}
