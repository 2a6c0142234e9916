import type { PropsWithChildren, ReactElement } from "react";

import { ListRow } from "@/components/ui/list";
import { useLanguage } from "@/hooks/use-language";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import { useStudyContext } from "@/hooks/use-study-context";
import { getTitle } from "@/lib/catalog/localize";
import { createObjectiveRequest } from "@/lib/study/readiness";
import type { ObjectiveReadiness } from "@/lib/study/readiness";

type ObjectiveRowProps = PropsWithChildren<{
  objective: ObjectiveReadiness;
  caption: string;
}>;

/** A tap practises the objective's weaker kind. */
export function ObjectiveRow({
  objective,
  caption,
  children,
}: ObjectiveRowProps): ReactElement {
  const language = useLanguage();
  const context = useStudyContext();
  const { launchSession } = useSessionLauncher();
  return (
    <ListRow
      icon={objective.weakerKind === "choice" ? "list" : "terminal"}
      title={`${objective.subtopic.id} ${getTitle(objective.subtopic, language)}`}
      caption={caption}
      onPress={() => launchSession(createObjectiveRequest(context, objective))}
    >
      {children}
    </ListRow>
  );
}
