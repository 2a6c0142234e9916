import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Card, HeroCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Caption, Text } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/redux";
import { useStorePrice } from "@/hooks/use-store-price";

const BENEFITS = ["exams", "adFree", "mixed", "analytics"] as const;

function Price(): ReactElement {
  const { t } = useTranslation();
  const price = useStorePrice();
  return (
    <View>
      <View className="min-h-12 justify-center">
        {price ? (
          <Text variant="hero">{price}</Text>
        ) : (
          <Text variant="row">
            {t(price === null ? "premium.noPrice" : "premium.loadingPrice")}
          </Text>
        )}
      </View>
      <Text tone="muted-foreground">{t("premium.oneTime")}</Text>
    </View>
  );
}

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const questions = useAppSelector((state) => state.catalog.questions);
  const questionCount = questions.filter(({ path }) => path.exam.premium).length;
  return (
    <>
      <HeroCard>
        <View className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-xl bg-primary">
            <Icon name="star" size={20} tone="primary-foreground" />
          </View>
          <Text variant="cardTitle" headingLevel={2} className="flex-1">
            {t("premium.name")}
          </Text>
        </View>
        {isPremium ? <Text variant="row">{t("premium.thanks")}</Text> : <Price />}
      </HeroCard>
      <Card>
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-3">
            <Icon name="checkmark-circle" size={22} />
            <View className="flex-1">
              <Text variant="row">{t(`premium.benefit.${benefit}`)}</Text>
              <Caption>
                {t(`premium.benefitCaption.${benefit}`, { questionCount })}
              </Caption>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
