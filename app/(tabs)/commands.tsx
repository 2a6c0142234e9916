import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CommandBoard } from "@/components/commands/command-board";
import { SpeedRoundCard } from "@/components/commands/speed-round-card";
import { PracticeOptionChips } from "@/components/practice/practice-option-chips";
import { ResumeCard } from "@/components/practice/resume-card";
import { StartFooter } from "@/components/practice/start-footer";
import { TopicPicker } from "@/components/practice/topic-picker";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { useTopicSelection } from "@/hooks/use-topic-selection";

export default function CommandsScreen(): ReactElement {
  const { t } = useTranslation();
  const selection = useTopicSelection();
  const { examId, topicScope } = selection;
  return (
    <Screen>
      <TabHeader title={t("tabs.commands")} />
      <ScreenBody>
        <ResumeCard mode="command" />
        <TopicPicker
          kind="command"
          selection={selection}
          emptyHint={t("commands.allTopics", { id: examId })}
        />
        <PracticeOptionChips mode="command" />
        <SpeedRoundCard />
        <CommandBoard examId={examId} />
      </ScreenBody>
      <StartFooter
        mode="command"
        scope={topicScope.length > 0 ? topicScope : [`exam:${examId}`]}
      />
    </Screen>
  );
}
