import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecallBadges } from "@/components/question/recall-badges";
import { ReviewRow } from "@/components/question/review-row";
import { ListGroup, ListRow } from "@/components/ui/list";
import { openPremium } from "@/lib/navigation";
import type { ResultItem } from "@/lib/study/session-result";

interface ResultRowProps {
  item: ResultItem;
  questionNumber: number;
  isExpanded: boolean;
  onToggle(questionId: string): void;
}

export function ResultRow({
  item,
  questionNumber,
  isExpanded,
  onToggle,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { question, attempt, optionOrder, isLocked } = item;
  const gradedVerdict = t(attempt?.correct ? "session.correct" : "session.incorrect");
  const caption = t("result.rowCaption", {
    questionNumber,
    verdict: attempt ? gradedVerdict : t("result.blank"),
    subtopicId: question.path.subtopic.id,
  });

  if (isLocked) {
    return (
      <ListGroup>
        <ListRow
          icon="lock-closed"
          tone="muted-foreground"
          title={t("result.lockedQuestion")}
          caption={caption}
          onPress={openPremium}
        />
      </ListGroup>
    );
  }
  return (
    <ReviewRow
      questionId={question.id}
      icon={attempt?.correct ? "checkmark" : "close"}
      tone={attempt?.correct ? "primary" : "destructive"}
      caption={caption}
      optionOrder={optionOrder}
      given={attempt?.given}
      isExpanded={isExpanded}
      onToggle={onToggle}
    >
      {attempt && <RecallBadges attempt={attempt} />}
    </ReviewRow>
  );
}
