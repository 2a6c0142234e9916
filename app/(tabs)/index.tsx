import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { AdBanner } from "@/components/home/ad-banner";
import { QuickActions } from "@/components/home/quick-actions";
import { RecommendationCard } from "@/components/home/recommendation-card";
import { StudyRunRow } from "@/components/home/study-run-row";
import { TargetCard } from "@/components/home/target-card";
import { TodayCard } from "@/components/home/today-card";
import { DueCard } from "@/components/practice/due-card";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { useAppSelector } from "@/hooks/redux";
import { useNextSteps } from "@/hooks/use-next-steps";
import { useRecommendedAction } from "@/hooks/use-recommended-action";
import { useServices } from "@/hooks/use-services";
import { useSessionLauncher } from "@/hooks/use-session-launcher";

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { adSlot } = useServices();
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const launcher = useSessionLauncher();
  const { steps, recommendation } = useNextSteps();
  const action = useRecommendedAction(recommendation, launcher);
  const { due, unanswered } = steps;
  return (
    <Screen>
      <TabHeader title={t("common.appName")} />
      <ScreenBody>
        <View className="gap-3">
          <RecommendationCard action={action} />
          <QuickActions steps={steps} launcher={launcher} />
          <TodayCard />
          {due && recommendation.kind !== "due" && (
            <DueCard due={due} launcher={launcher} />
          )}
          <TargetCard
            onStartNew={unanswered && (() => launcher.launchSession(unanswered.request))}
          />
          <StudyRunRow />
        </View>
      </ScreenBody>
      {adSlot && !isPremium && <AdBanner adSlot={adSlot} />}
    </Screen>
  );
}
