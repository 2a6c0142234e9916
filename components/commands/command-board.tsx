import { useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Legend } from "@/components/charts/legend";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { SegmentBar } from "@/components/ui/segment-bar";
import { SplitRow } from "@/components/ui/split-row";
import { Caption, Text } from "@/components/ui/text";
import { SearchField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import { useStudyContext } from "@/hooks/use-study-context";
import { buildCommandBoard, searchCommandBoard } from "@/lib/study/command-board";
import type { CommandSummary } from "@/lib/study/command-board";
import { createListRequest } from "@/lib/study/question-selection";
import type { RecallLevel } from "@/lib/study/recall-speed";
import { LEVEL_STYLES, LevelPill } from "./recall-level";

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 30;
const BAR_ORDER: RecallLevel[] = ["instant", "recalled", "learning", "new"];

function CommandRow({
  summary,
  onPress,
}: {
  summary: CommandSummary;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { command, level, levelCounts, questionIds } = summary;
  const breakdown = BAR_ORDER.filter((name) => levelCounts[name] > 0).map(
    (name) => `${t(`level.${name}`)} ${levelCounts[name]}`,
  );
  return (
    <Touchable
      aria-label={`${command}: ${t(`level.${level}`)} (${breakdown.join(", ")})`}
      onPress={onPress}
      className="gap-1 px-4 py-3"
    >
      <SplitRow>
        <Text variant="code" className="shrink grow">
          {command}
        </Text>
        <Caption>{t("commands.drillCount", { count: questionIds.length })}</Caption>
        <LevelPill level={level} />
      </SplitRow>
      <SegmentBar
        segments={BAR_ORDER.map((name) => ({
          color: LEVEL_STYLES[name].color,
          count: levelCounts[name],
        }))}
      />
    </Touchable>
  );
}

/** Lists the commands of one exam, and searches those of every unlocked exam. */
export function CommandBoard({ examId }: { examId: string }): ReactElement {
  const { t } = useTranslation();
  const context = useStudyContext();
  const { launchSession } = useSessionLauncher();
  const [query, setQuery] = useState("");
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const board = buildCommandBoard(context);
  const summaries =
    query === ""
      ? board.filter(({ examIds }) => examIds.includes(examId))
      : searchCommandBoard(board, query);
  return (
    <Section title={t("commands.board")}>
      <Caption>{t("commands.boardHint")}</Caption>
      <SearchField label={t("commands.search")} value={query} onChangeText={setQuery} />
      <Legend
        entries={BAR_ORDER.map((level) => ({
          label: t(`level.${level}`),
          color: LEVEL_STYLES[level].color,
        }))}
      />
      {/* The minimum height keeps the field from jumping as the results shrink. */}
      <View className="min-h-96 gap-2">
        {summaries.length === 0 ? (
          <Text tone="muted-foreground" className="py-6 text-center">
            {t("commands.noCommands")}
          </Text>
        ) : (
          <ListGroup>
            {summaries.slice(0, visibleCount).map((summary) => (
              <CommandRow
                key={summary.command}
                summary={summary}
                onPress={() =>
                  launchSession(createListRequest("command", summary.questionIds))
                }
              />
            ))}
          </ListGroup>
        )}
        {summaries.length > visibleCount && (
          <Button
            variant="secondary"
            isCompact
            label={t("commands.showMore", { remaining: summaries.length - visibleCount })}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </View>
    </Section>
  );
}
