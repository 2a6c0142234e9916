import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ScopeView } from "@/components/lessons/scope-view";
import { ScopeProgress } from "@/components/practice/scope-progress";
import { ListGroup, ListRow } from "@/components/ui/list";
import { QUICK_SESSION_LENGTH } from "@/constants/study";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import { openNote } from "@/lib/navigation";

export default function SubtopicScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { launchSession } = useSessionLauncher();
  const entry = `subtopic:${id}` as const;
  return (
    <ScopeView kind="subtopic" id={id}>
      <ListGroup>
        <ListRow
          icon="reader"
          title={t("note.title")}
          caption={t("note.caption")}
          onPress={() => openNote(id)}
        />
        <ListRow
          icon="terminal"
          title={t("lessons.drillObjective")}
          onPress={() =>
            launchSession({
              mode: "command",
              filter: "all",
              scope: [entry],
              length: QUICK_SESSION_LENGTH,
            })
          }
        >
          <ScopeProgress entry={entry} kind="command" />
        </ListRow>
      </ListGroup>
    </ScopeView>
  );
}
