import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

import { LibraryGate } from "@/components/app/library-gate";
import { NoteView } from "@/components/note/note-view";

export default function NoteScreen(): ReactElement {
  const { subtopicId } = useLocalSearchParams<{ subtopicId: string }>();
  return (
    <LibraryGate>
      <NoteView subtopicId={subtopicId} />
    </LibraryGate>
  );
}
