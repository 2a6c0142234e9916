import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

import { selectSessionRecord } from "@/store/slices/sessionsSlice";
import type { SessionRecord } from "@/types/progress";
import { useAppStore } from "./redux";
import { useServices } from "./use-services";

/** Undefined while loading. Null for an unknown or unfinished session, whose keys stay hidden. */
export function useFinishedSession(sessionId: string): SessionRecord | null | undefined {
  const store = useAppStore();
  const { progressStore } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [record, setRecord] = useState<SessionRecord | null | undefined>(() =>
    selectSessionRecord(store.getState(), sessionId),
  );
  const isLoaded = record?.session.id === sessionId;

  useEffect(() => {
    if (!isLoaded) progressStore.findSession(sessionId).then(setRecord, showBoundary);
  }, [isLoaded, progressStore, sessionId, showBoundary]);

  return record && (record.session.status === "finished" ? record : null);
}
