import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { RecommendedAction } from "@/hooks/use-recommended-action";

export function RecommendationCard({
  action,
}: {
  action: RecommendedAction;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <View className="gap-1">
        <Text variant="section" tone="primary">
          {t("home.upNext")}
        </Text>
        <Text variant="title" headingLevel={2}>
          {action.title}
        </Text>
        <Text tone="muted-foreground">{action.caption}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={action.buttonLabel}
          icon="play"
          onPress={action.start}
          className="grow"
        />
        {action.endSession && (
          <Button
            isCompact
            variant="plain"
            label={t("practice.endConfirm")}
            onPress={action.endSession}
          />
        )}
      </View>
    </HeroCard>
  );
}
