import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackedBarChart } from "@/components/charts/stacked-bar-chart";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useFocusedSelector } from "@/hooks/use-focused-selector";
import { useLanguage } from "@/hooks/use-language";
import { formatDay } from "@/lib/i18n/format";
import { listDailyActivity } from "@/lib/study/daily-activity";
import { ActivityLineChart } from "./activity-line-chart";

const LINE_DAY_COUNT = 30;
const BAR_DAY_COUNT = 7;
const CHART_HEIGHT = 172;

export function ActivitySections(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dailyStats, today } = useFocusedSelector((state) => state.progress);
  const days = listDailyActivity(dailyStats, today, LINE_DAY_COUNT);
  const week = days.slice(-BAR_DAY_COUNT);
  const weekDescriptions = week.map(({ day, answered, correct }) =>
    t("analytics.dayWithSplit", {
      date: formatDay(day, language, "short"),
      answered,
      correct,
      incorrect: answered - correct,
    }),
  );
  return (
    <>
      <Section title={t("analytics.lastDays", { days: LINE_DAY_COUNT })}>
        <Card>
          <ActivityLineChart days={days} height={CHART_HEIGHT} />
        </Card>
      </Section>
      <Section title={t("analytics.lastDays", { days: BAR_DAY_COUNT })}>
        <Card>
          <StackedBarChart
            height={CHART_HEIGHT}
            description={weekDescriptions.reverse().join("; ")}
            labels={week.map(({ day }) => formatDay(day, language, "weekday"))}
            series={[
              {
                label: t("session.correct"),
                color: "primary",
                values: week.map(({ correct }) => correct),
              },
              {
                label: t("session.incorrect"),
                color: "destructive",
                values: week.map(({ answered, correct }) => answered - correct),
              },
            ]}
          />
        </Card>
      </Section>
    </>
  );
}
