import type { ReactElement } from "react";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActivitySections } from "@/components/analytics/activity-sections";
import { MockHistory } from "@/components/analytics/mock-history";
import { ProgressTable } from "@/components/analytics/progress-table";
import { ReadinessSection } from "@/components/analytics/readiness-section";
import { StudyCalendar } from "@/components/analytics/study-calendar";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { StateView } from "@/components/ui/state-view";
import { useFocusedSelector } from "@/hooks/use-focused-selector";

export default function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasHistory = useFocusedSelector(
    ({ progress }) => progress.dailyStats.size > 0 || progress.mockScores.length > 0,
  );
  return (
    <Screen>
      <TabHeader title={t("tabs.analytics")} />
      {hasHistory ? (
        <ScreenBody>
          <ActivitySections />
          <ProgressTable />
          <ReadinessSection />
          <MockHistory />
          <StudyCalendar />
        </ScreenBody>
      ) : (
        <StateView
          icon="stats-chart"
          title={t("analytics.empty")}
          actions={[
            {
              label: t("analytics.emptyAction"),
              onPress: () => router.navigate("/lessons"),
            },
          ]}
        />
      )}
    </Screen>
  );
}
