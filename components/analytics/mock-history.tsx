import { useState } from "react";
import type { ReactElement } from "react";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LineChart } from "@/components/charts/line-chart";
import { Card } from "@/components/ui/card";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { MOCK_TARGET_PERCENT } from "@/constants/study";
import { useFocusedSelector } from "@/hooks/use-focused-selector";
import { useLanguage } from "@/hooks/use-language";
import { groupBy } from "@/lib/group-by";
import { formatDay } from "@/lib/i18n/format";
import { getResultHref } from "@/lib/navigation";
import { getScorePercent } from "@/lib/study/session-result";
import type { MockScore } from "@/types/progress";

const TREND_LENGTH = 10;
const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 20;

function MockTrend({ scores }: { scores: MockScore[] }): ReactElement {
  const { t } = useTranslation();
  const percents = scores.slice(-TREND_LENGTH).map(getScorePercent);
  return (
    <Card>
      <LineChart
        height={140}
        description={t("mock.trendDescription", {
          percents: percents.map((percent) => `${percent}%`).join(", "),
        })}
        labels={scores.map((_, index) => String(index + 1)).slice(-TREND_LENGTH)}
        series={[
          { label: t("mock.scorePercent"), color: "primary", values: percents },
          {
            label: t("mock.target"),
            color: "muted-foreground",
            isDashed: true,
            values: percents.map(() => MOCK_TARGET_PERCENT),
          },
        ]}
      />
    </Card>
  );
}

function MockRow({
  score,
  previous,
}: {
  score: MockScore;
  previous?: MockScore;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const percent = getScorePercent(score);
  const change = previous ? percent - getScorePercent(previous) : 0;
  const date = formatDay(score.day, language, "full");
  return (
    <ListRow
      icon={change < 0 ? "trending-down" : change > 0 ? "trending-up" : "timer"}
      tone={percent >= MOCK_TARGET_PERCENT ? "primary" : "warning"}
      title={`${percent}% · ${score.correctCount}/${score.questionCount}`}
      caption={
        change === 0
          ? date
          : `${date} · ${t(change > 0 ? "mock.up" : "mock.down", { count: Math.abs(change) })}`
      }
      onPress={() => router.navigate(getResultHref(score.sessionId))}
    />
  );
}

function ExamMocks({
  examId,
  scores,
}: {
  examId: string;
  scores: MockScore[];
}): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <Section title={t("mock.historyFor", { id: examId })}>
      {scores.length > 1 && <MockTrend scores={scores} />}
      <ListGroup>
        {scores
          .map((score, index) => (
            <MockRow key={score.sessionId} score={score} previous={scores[index - 1]} />
          ))
          .slice(-visibleCount)
          .reverse()}
        {scores.length > visibleCount && (
          <ListRow
            title={t("mock.showEarlier")}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function MockHistory(): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const mockScores = useFocusedSelector((state) => state.progress.mockScores);
  if (mockScores.length === 0) {
    return (
      <Section title={t("mock.history")}>
        <Card>
          <Text tone="muted-foreground">{t("mock.historyEmpty")}</Text>
        </Card>
      </Section>
    );
  }
  return [...groupBy(mockScores, ({ examId }) => examId)].map(([examId, scores]) => (
    <ExamMocks key={examId} examId={examId} scores={scores} />
  ));
}
