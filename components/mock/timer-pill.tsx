import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import { MOCK_DURATION_MS } from "@/constants/study";
import { formatClock } from "@/lib/i18n/format";

const URGENT_SECONDS = 5 * 60;

export function TimerPill({ activeMs }: { activeMs: number }): ReactElement {
  const { t } = useTranslation();
  const secondsLeft = Math.max(0, Math.ceil((MOCK_DURATION_MS - activeMs) / 1000));
  const time = formatClock(secondsLeft);
  return (
    <View accessible role="timer" aria-label={t("mock.timeLeft", { time })}>
      <Pill
        icon="timer-outline"
        label={time}
        tone={secondsLeft <= URGENT_SECONDS ? "destructive" : "primary"}
      />
    </View>
  );
}
