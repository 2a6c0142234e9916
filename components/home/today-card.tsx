import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { ActivityLineChart } from "@/components/analytics/activity-line-chart";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SplitRow } from "@/components/ui/split-row";
import { Stat } from "@/components/ui/stat";
import { Caption, Text } from "@/components/ui/text";
import { AVERAGE_WINDOW_DAYS } from "@/constants/study";
import { useAppSelector } from "@/hooks/redux";
import { useFocusedSelector } from "@/hooks/use-focused-selector";
import { listDailyActivity } from "@/lib/study/daily-activity";

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const goal = useAppSelector((state) => state.settings.dailyGoal);
  const { dailyStats, today } = useFocusedSelector((state) => state.progress);
  const days = listDailyActivity(dailyStats, today, AVERAGE_WINDOW_DAYS + 1);
  const { answered, average } = days[days.length - 1];
  return (
    <Card>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Stat label={t("home.today")} value={String(answered)} tone="primary" />
        <Stat label={t("analytics.average")} value={average.toFixed(1)} />
      </View>
      <View className="gap-2">
        <SplitRow>
          <Text className="font-semibold">{t("home.goal", { answered, goal })}</Text>
          <Caption>
            {answered >= goal
              ? t("home.goalReached")
              : t("home.goalRemaining", { remaining: goal - answered })}
          </Caption>
        </SplitRow>
        <ProgressBar fraction={answered / goal} />
      </View>
      {dailyStats.size === 0 && (
        <Text tone="muted-foreground">{t("home.noActivity")}</Text>
      )}
      <ActivityLineChart days={days} height={112} />
    </Card>
  );
}
