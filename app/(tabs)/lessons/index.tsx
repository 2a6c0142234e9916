import type { ReactElement } from "react";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ExamList } from "@/components/lessons/exam-list";
import { ResumeCard } from "@/components/practice/resume-card";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { useAppSelector } from "@/hooks/redux";
import { openPremium } from "@/lib/navigation";

export default function LessonsScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  return (
    <Screen>
      <TabHeader title={t("tabs.lessons")}>
        <IconButton
          icon="search"
          label={t("search.title")}
          onPress={() => router.navigate("/search")}
        />
      </TabHeader>
      <ScreenBody>
        <ResumeCard mode="lesson" />
        <ResumeCard mode="mock" />
        <ExamList />
        <ListGroup>
          <ListRow
            icon={isPremium ? "shuffle" : "lock-closed"}
            tone={isPremium ? "primary" : "muted-foreground"}
            title={t("lessons.mixed")}
            caption={
              isPremium
                ? t("lessons.mixedCaption")
                : `${t("lessons.mixedCaption")} · ${t("premium.title")}`
            }
            onPress={isPremium ? () => router.navigate("/lessons/mixed") : openPremium}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
