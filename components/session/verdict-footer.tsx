import { useEffect } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { RecallBadges } from "@/components/question/recall-badges";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ScreenFooter } from "@/components/ui/screen";
import { SplitRow } from "@/components/ui/split-row";
import { Text } from "@/components/ui/text";
import { useHardwareKeys } from "@/hooks/use-hardware-keys";
import type { Attempt } from "@/types/progress";

type VerdictFooterProps = PropsWithChildren<{ attempt: Attempt; onNext(): void }>;

/** Children replace the verdict and Next, as the retype field does. */
export function VerdictFooter({
  attempt,
  onNext,
  children,
}: VerdictFooterProps): ReactElement {
  const { t } = useTranslation();
  const { correct } = attempt;
  const verdict = t(correct ? "session.correct" : "session.incorrect");
  const tone = correct ? "primary" : "destructive";

  useHardwareKeys({ onEnter: onNext });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(verdict);
    void notificationAsync(
      correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  }, [correct, verdict]);

  if (children) return <ScreenFooter>{children}</ScreenFooter>;
  return (
    <ScreenFooter>
      <SplitRow>
        <View role="alert" className="flex-row items-center gap-1.5">
          <Icon
            name={correct ? "checkmark-circle" : "close-circle"}
            size={24}
            tone={tone}
          />
          <Text variant="cardTitle" tone={tone}>
            {verdict}
          </Text>
        </View>
        <RecallBadges attempt={attempt} />
      </SplitRow>
      <Button label={t("session.next")} guardsDoubleTap onPress={onNext} />
    </ScreenFooter>
  );
}
