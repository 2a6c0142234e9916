import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { SegmentBar } from "@/components/ui/segment-bar";
import { Text } from "@/components/ui/text";
import { useLanguage } from "@/hooks/use-language";
import { getTitle } from "@/lib/catalog/localize";
import { listTopicScores } from "@/lib/study/session-result";
import type { ResultItem } from "@/lib/study/session-result";

export function TopicScores({ items }: { items: ResultItem[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t("result.byTopic")}>
      <ListGroup>
        {listTopicScores(items).map(({ topic, correctCount, questionCount }) => (
          <ListRow
            key={topic.id}
            title={t("scope.topic", { id: topic.id })}
            caption={getTitle(topic, language)}
            trailing={
              <Text
                variant="strong"
                className="min-w-14 text-right"
              >{`${correctCount}/${questionCount}`}</Text>
            }
          >
            <SegmentBar
              segments={[
                { color: "primary", count: correctCount },
                { color: "border", count: questionCount - correctCount },
              ]}
            />
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
