import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

import { NotFoundScreen } from "@/components/app/fault-screens";
import { LibraryGate } from "@/components/app/library-gate";
import { ResultView } from "@/components/result/result-view";
import { LoadingView } from "@/components/ui/state-view";
import { useFinishedSession } from "@/hooks/use-finished-session";

export default function ResultScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const record = useFinishedSession(sessionId);
  if (record === undefined) return <LoadingView />;
  if (record === null) return <NotFoundScreen />;
  return (
    <LibraryGate>
      <ResultView record={record} />
    </LibraryGate>
  );
}
