import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import { formatSeconds } from "@/lib/i18n/format";
import type { Attempt } from "@/types/progress";

/** The time that a drill took, and the level that it rose to. */
export function RecallBadges({
  attempt: { submitMs, quick, stepUp },
}: {
  attempt: Attempt;
}): ReactElement | null {
  const { t } = useTranslation();
  if (submitMs === null) return null;
  const time = formatSeconds(t, submitMs);
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {quick ? (
        <Pill icon="flash" label={t("drill.quickTime", { time })} />
      ) : (
        <Pill icon="time-outline" tone="muted-foreground" label={time} />
      )}
      {stepUp && <Pill icon="arrow-up" label={t(`drill.stepUp.${stepUp}`)} />}
    </View>
  );
}
