import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/ui/list";
import { useAppSelector } from "@/hooks/redux";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import { useStudyContext } from "@/hooks/use-study-context";
import { listSpeedRoundIds } from "@/lib/study/command-board";
import { createListRequest } from "@/lib/study/question-selection";

export function SpeedRoundCard(): ReactElement {
  const { t } = useTranslation();
  const { launchSession } = useSessionLauncher();
  const length = useAppSelector((state) => state.practiceOptions.command.length);
  const questionIds = listSpeedRoundIds(useStudyContext());
  const count = questionIds.length;
  return (
    <ListGroup>
      <ListRow
        icon="flash"
        tone={count > 0 ? "primary" : "muted-foreground"}
        title={t("commands.speedRound")}
        caption={
          count > 0
            ? t("commands.speedRoundCaption", { count })
            : t("commands.speedRoundEmpty")
        }
        disabled={count === 0}
        onPress={() => launchSession(createListRequest("command", questionIds, length))}
      />
    </ListGroup>
  );
}
