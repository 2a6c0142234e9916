import type { ReactElement } from "react";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DailyGoalRow } from "@/components/settings/daily-goal-row";
import { DataSection } from "@/components/settings/data-section";
import { PreferenceSection } from "@/components/settings/preference-section";
import { PremiumSection } from "@/components/settings/premium-section";
import { TargetRow } from "@/components/settings/target-row";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("tabs.settings")} />
      <ScreenBody>
        <Section title={t("settings.study")}>
          <ListGroup>
            <DailyGoalRow />
            <TargetRow />
          </ListGroup>
        </Section>
        <PreferenceSection />
        <PremiumSection />
        <DataSection />
        <ListGroup>
          <ListRow
            icon="information-circle"
            title={t("about.title")}
            onPress={() => router.navigate("/about")}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
