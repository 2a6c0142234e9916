import { useEffect, useState } from "react";

import { MOCK_DURATION_MS } from "@/constants/study";
import { saveSession, submitMock } from "@/store/slices/sessionThunks";
import type { SessionEdit } from "@/store/slices/sessionThunks";
import type { Session } from "@/types/progress";
import { useAppDispatch } from "./redux";
import { useStopwatch } from "./use-stopwatch";

const CLOCK_POLL_MS = 250;

export interface MockExamControls {
  hasSaveFailed: boolean;
  saveEdit(edit: SessionEdit): void;
  submitExam(): void;
  retrySave(): void;
}

/** Runs the clock, saves it every second, and submits the exam when time runs out. */
export function useMockExam({ id, activeMs }: Session): MockExamControls {
  const dispatch = useAppDispatch();
  const readStopwatch = useStopwatch(activeMs);
  const [hasEditFailed, setHasEditFailed] = useState(false);
  const [hasSubmitFailed, setHasSubmitFailed] = useState(false);

  function getActiveMs(): number {
    return Math.min(readStopwatch(), MOCK_DURATION_MS);
  }

  function saveEdit(edit: SessionEdit): void {
    dispatch(saveSession(id, { ...edit, activeMs: getActiveMs() })).then(
      () => setHasEditFailed(false),
      () => setHasEditFailed(true),
    );
  }

  function submitExam(): void {
    dispatch(submitMock(id, getActiveMs())).catch(() => setHasSubmitFailed(true));
  }

  function advanceClock(): void {
    const currentMs = getActiveMs();
    if (Math.floor(currentMs / 1000) !== Math.floor(activeMs / 1000)) saveEdit({});
    if (currentMs === MOCK_DURATION_MS && !hasSubmitFailed) submitExam();
  }

  useEffect(() => {
    const timer = setInterval(advanceClock, CLOCK_POLL_MS);
    return () => clearInterval(timer);
  });

  return {
    hasSaveFailed: hasEditFailed || hasSubmitFailed,
    saveEdit,
    submitExam,
    retrySave: () => (hasSubmitFailed ? submitExam() : saveEdit({})),
  };
}
