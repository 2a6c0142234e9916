import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

import { ScopeChildren } from "@/components/lessons/scope-children";
import { ScopeView } from "@/components/lessons/scope-view";
import { useAppSelector } from "@/hooks/redux";

export default function TopicScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const subtopics = useAppSelector((state) => state.catalog.subtopics);
  return (
    <ScopeView kind="topic" id={id}>
      <ScopeChildren
        kind="subtopic"
        rows={subtopics.filter(({ topicId }) => topicId === id)}
      />
    </ScopeView>
  );
}
