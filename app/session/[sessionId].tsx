import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

import { LibraryGate } from "@/components/app/library-gate";
import { SessionView } from "@/components/session/session-view";

export default function SessionScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <LibraryGate>
      <SessionView key={sessionId} sessionId={sessionId} />
    </LibraryGate>
  );
}
