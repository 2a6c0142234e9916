import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LineChart } from "@/components/charts/line-chart";
import { useLanguage } from "@/hooks/use-language";
import { formatDay } from "@/lib/i18n/format";
import type { DayActivity } from "@/lib/study/daily-activity";

const MAX_LABEL_COUNT = 3;

export function ActivityLineChart({
  days,
  height,
}: {
  days: DayActivity[];
  height: number;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = days.map(({ day }) => formatDay(day, language, "short"));
  const labelInterval = Math.floor((days.length - 1) / (MAX_LABEL_COUNT - 1));
  const dayDescriptions = days.map(({ answered, average }, index) =>
    t("analytics.dayWithAverage", {
      date: dates[index],
      answered,
      average: average.toFixed(1),
    }),
  );
  return (
    <LineChart
      height={height}
      description={`${t("analytics.answersPerDay")}. ${dayDescriptions.reverse().join("; ")}`}
      labels={dates.map((date, index) =>
        (days.length - 1 - index) % labelInterval === 0 ? date : "",
      )}
      series={[
        {
          label: t("analytics.answersPerDay"),
          color: "primary",
          values: days.map(({ answered }) => answered),
        },
        {
          label: t("analytics.average"),
          color: "muted-foreground",
          isDashed: true,
          values: days.map(({ average }) => average),
        },
      ]}
    />
  );
}
