import { useState } from "react";
import type { ReactElement } from "react";
import { Redirect } from "expo-router";

import { LockedScreen } from "@/components/app/fault-screens";
import { MockExam } from "@/components/mock/mock-exam";
import { useAppSelector } from "@/hooks/redux";
import { getResultHref } from "@/lib/navigation";
import { findResumePosition, isSessionLocked } from "@/lib/study/session";
import { selectSessionRecord } from "@/store/slices/sessionsSlice";
import type { SessionRecord } from "@/types/progress";
import { PracticeSession } from "./practice-session";

function UnlockedSession({ record }: { record: SessionRecord }): ReactElement {
  const catalog = useAppSelector((state) => state.catalog);
  const { id, mode, status } = record.session;
  const [initialPosition] = useState(() => findResumePosition(catalog, record.session));
  // A practice session that has just finished stays, to show its last feedback.
  if (initialPosition === undefined || (mode === "mock" && status === "finished"))
    return <Redirect href={getResultHref(id)} />;
  const SessionComponent = mode === "mock" ? MockExam : PracticeSession;
  return <SessionComponent record={record} initialPosition={initialPosition} />;
}

export function SessionView({ sessionId }: { sessionId: string }): ReactElement {
  const catalog = useAppSelector((state) => state.catalog);
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const record = useAppSelector((state) => selectSessionRecord(state, sessionId));
  // Result reads a finished session from the store, and reports an unknown one.
  if (!record) return <Redirect href={getResultHref(sessionId)} />;
  if (isSessionLocked(catalog, record.session, isPremium)) return <LockedScreen />;
  return <UnlockedSession record={record} />;
}
