import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LockedScreen } from "@/components/app/fault-screens";
import { PracticeOptionChips } from "@/components/practice/practice-option-chips";
import { StartFooter } from "@/components/practice/start-footer";
import { TopicPicker } from "@/components/practice/topic-picker";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { useAppSelector } from "@/hooks/redux";
import { useTopicSelection } from "@/hooks/use-topic-selection";

export default function MixedLessonScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const selection = useTopicSelection();
  if (!isPremium) return <LockedScreen />;
  return (
    <Screen>
      <StackHeader title={t("lessons.mixed")} />
      <ScreenBody>
        <TopicPicker
          kind="choice"
          selection={selection}
          emptyHint={t("lessons.mixedHint")}
        />
        <PracticeOptionChips mode="lesson" />
      </ScreenBody>
      <StartFooter mode="lesson" scope={selection.topicScope} />
    </Screen>
  );
}
