import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Stat } from "@/components/ui/stat";
import { Caption, Text } from "@/components/ui/text";
import { MOCK_TARGET_PERCENT } from "@/constants/study";
import { formatClock } from "@/lib/i18n/format";
import { getScorePercent } from "@/lib/study/session-result";
import type { Score } from "@/lib/study/session-result";
import type { Session } from "@/types/progress";

export function ScoreCard({
  score,
  session,
}: {
  score: Score;
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const percent = getScorePercent(score);
  const isOnTarget = percent >= MOCK_TARGET_PERCENT;
  const discClasses = isOnTarget
    ? "border-primary bg-primary-tint"
    : "border-warning bg-warning-tint";
  return (
    <Card className="items-center">
      <View
        className={`min-h-24 min-w-24 items-center justify-center rounded-full border-[3px] px-2 ${discClasses}`}
      >
        <Text variant="title" tone={isOnTarget ? "primary" : "warning"}>
          {`${percent}%`}
        </Text>
      </View>
      {session.mode === "mock" && (
        <View className="max-w-full gap-1">
          <Text variant="strong" className="text-center">
            {t(isOnTarget ? "mock.onTarget" : "mock.belowTarget", {
              target: MOCK_TARGET_PERCENT,
            })}
          </Text>
          <Caption className="text-center">{t("mock.targetNote")}</Caption>
        </View>
      )}
      <View className="w-full flex-row flex-wrap justify-around gap-3">
        <Stat
          label={t("result.score")}
          value={`${score.correctCount} / ${score.questionCount}`}
          className="items-center"
        />
        <Stat
          label={t("result.time")}
          value={formatClock(Math.round(session.activeMs / 1000))}
          className="items-center"
        />
      </View>
    </Card>
  );
}
