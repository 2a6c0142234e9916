import type { ReactElement } from "react";
import { FlatList, View } from "react-native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { useAppSelector } from "@/hooks/redux";
import { useToggledIds } from "@/hooks/use-toggled-ids";
import { navigateBack } from "@/lib/navigation";
import { getScore, listResultItems } from "@/lib/study/session-result";
import type { SessionRecord } from "@/types/progress";
import { ResultActions } from "./result-actions";
import { ResultRow } from "./result-row";
import { ScoreCard } from "./score-card";
import { TopicScores } from "./topic-scores";

const INITIAL_ROW_COUNT = 6;

export function ResultView({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  const { session } = record;
  const catalog = useAppSelector((state) => state.catalog);
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const mockScore = useAppSelector((state) =>
    state.progress.mockScores.find(({ sessionId }) => sessionId === session.id),
  );
  const [expandedIds, toggleExpanded] = useToggledIds();
  const items = listResultItems(catalog, record, isPremium);
  return (
    <Screen>
      <TabHeader title={t("result.title")} />
      <FlatList
        data={items}
        keyExtractor={({ question }) => question.id}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        contentContainerClassName="gap-2 px-4 pb-6"
        ListHeaderComponent={
          <View className="gap-5">
            <ScoreCard score={mockScore ?? getScore(items)} session={session} />
            <ResultActions items={items} />
            {session.mode === "mock" && <TopicScores items={items} />}
            <Section title={t("result.questions")} />
          </View>
        }
        renderItem={({ item, index }) => (
          <ResultRow
            item={item}
            questionNumber={index + 1}
            isExpanded={expandedIds.includes(item.question.id)}
            onToggle={toggleExpanded}
          />
        )}
      />
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t("common.done")}
          guardsDoubleTap
          onPress={navigateBack}
        />
      </ScreenFooter>
    </Screen>
  );
}
