import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon";
import { Caption, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { SessionLauncher } from "@/hooks/use-session-launcher";
import { useSessionSummary } from "@/hooks/use-session-summary";
import type { NextSteps } from "@/lib/study/recommendation";

interface QuickActionProps {
  icon: IconName;
  label: string;
  value: string | number;
  /** Null disables the action. */
  onPress: (() => void) | null;
}

function QuickAction({ icon, label, value, onPress }: QuickActionProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label} ${value}`}
      disabled={!onPress}
      onPress={onPress}
      className="grow basis-tile items-center rounded-2xl border border-border bg-card px-1 py-3"
    >
      <IconTile name={icon} tone={onPress ? "primary" : "muted-foreground"} />
      <Text
        variant="cardTitle"
        tone={onPress ? "foreground" : "muted-foreground"}
        className="mt-1"
      >
        {value}
      </Text>
      <Caption>{label}</Caption>
    </Touchable>
  );
}

interface QuickActionsProps {
  steps: NextSteps;
  launcher: SessionLauncher;
}

export function QuickActions({
  steps: { resumable, review, unanswered },
  launcher,
}: QuickActionsProps): ReactElement {
  const { t } = useTranslation();
  const summary = useSessionSummary(resumable?.id);
  return (
    <View className="flex-row flex-wrap gap-2">
      <QuickAction
        icon="play-skip-forward"
        label={t("home.resume")}
        value={summary ? `${summary.answered}/${summary.total}` : "–"}
        onPress={resumable && (() => launcher.resumeSession(resumable.id))}
      />
      <QuickAction
        icon="refresh"
        label={t("home.review")}
        value={review?.count ?? 0}
        onPress={review && (() => launcher.launchSession(review.request))}
      />
      <QuickAction
        icon="sparkles"
        label={t("filter.unanswered")}
        value={unanswered?.count ?? 0}
        onPress={unanswered && (() => launcher.launchSession(unanswered.request))}
      />
    </View>
  );
}
