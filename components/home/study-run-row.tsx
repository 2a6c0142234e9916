import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/ui/list";
import { useFocusedSelector } from "@/hooks/use-focused-selector";
import { countStudyDayRun } from "@/lib/study/daily-activity";

export function StudyRunRow(): ReactElement | null {
  const { t } = useTranslation();
  const { dailyStats, today } = useFocusedSelector((state) => state.progress);
  const count = countStudyDayRun(dailyStats, today);
  if (count === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="flame"
        tone="warning"
        title={t("home.studyRun", { count })}
        caption={dailyStats.has(today) ? undefined : t("home.studyRunHint")}
      />
    </ListGroup>
  );
}
