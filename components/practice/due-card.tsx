import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/ui/list";
import type { SessionLauncher } from "@/hooks/use-session-launcher";
import type { Backlog } from "@/lib/study/recommendation";

export function DueCard({
  due,
  launcher,
}: {
  due: Backlog;
  launcher: SessionLauncher;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="time"
        title={t("recommendation.due")}
        caption={t("recommendation.dueCaption", { count: due.count })}
        onPress={() => launcher.launchSession(due.request)}
      />
    </ListGroup>
  );
}
