import { useTranslation } from "react-i18next";

import { formatScope } from "@/lib/i18n/format";
import { listServedPositions } from "@/lib/study/session";
import { selectActiveRecord } from "@/store/slices/sessionsSlice";
import { useAppSelector } from "./redux";
import { useFocusedSelector } from "./use-focused-selector";

export interface SessionSummary {
  /** Such as "Lesson · Exam 101". */
  name: string;
  answered: number;
  total: number;
}

export function useSessionSummary(sessionId: string | undefined): SessionSummary | null {
  const { t } = useTranslation();
  const catalog = useAppSelector((state) => state.catalog);
  const record = useFocusedSelector((state) =>
    sessionId ? selectActiveRecord(state, sessionId) : undefined,
  );
  if (!record) return null;

  const { session, drafts } = record;
  const positions = listServedPositions(catalog, session.questionIds);
  const answeredPositions = positions.filter((position) =>
    session.mode === "mock"
      ? drafts[position].given !== ""
      : position < session.currentIndex,
  );
  const nameParts: string[] = [t(`mode.${session.mode}`)];
  if (session.scope.length === 1) nameParts.push(formatScope(t, session.scope[0]));
  else if (session.filter !== "all")
    nameParts.push(t(`filter.${session.filter}`, { min: session.streakMin }));
  return {
    name: nameParts.join(" · "),
    answered: answeredPositions.length,
    total: positions.length,
  };
}
