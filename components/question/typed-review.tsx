import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { UnbrokenCode } from "@/components/ui/unbroken-code";
import { compareWithNearestAnswer } from "@/lib/study/answer-diff";
import { gradeTypedAnswer } from "@/lib/study/command-match";
import type { TypedQuestion } from "@/types/content";
import { AnswerGroup, DiffLine } from "./answer-line";

/** What was typed, how it differs from the nearest accepted answer, and what is accepted. */
export function TypedReview({
  question,
  given,
}: {
  question: TypedQuestion;
  given: string;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { acceptedAnswers, shownAnswers } = question;
  const [formToLearn, ...otherWays] = shownAnswers;
  const otherSpellings = acceptedAnswers.filter(
    (answer) => !shownAnswers.includes(answer),
  );
  const alternatives = isExpanded ? [...otherWays, ...otherSpellings] : otherWays;
  const comparison =
    gradeTypedAnswer(given, acceptedAnswers) === "incorrect"
      ? compareWithNearestAnswer(given, question)
      : null;
  const nearestLine = comparison && (
    <DiffLine segments={comparison.nearest} difference="added" />
  );
  const isNearestFormToLearn =
    comparison?.nearest.map(({ text }) => text).join("") === formToLearn;

  return (
    <Card>
      {given !== "" && (
        <AnswerGroup label={t("drill.youTyped")}>
          {comparison ? (
            <DiffLine segments={comparison.typed} difference="removed" />
          ) : (
            <Text variant="code">{given}</Text>
          )}
        </AnswerGroup>
      )}
      {comparison?.slip && (
        <Text tone="warning" className="font-medium">
          {t(`drill.slip.${comparison.slip}`)}
        </Text>
      )}
      {comparison && !isNearestFormToLearn && (
        <AnswerGroup label={t("drill.nearest")}>{nearestLine}</AnswerGroup>
      )}
      <AnswerGroup label={t("drill.formToLearn")}>
        {isNearestFormToLearn ? (
          nearestLine
        ) : (
          <Text variant="code" tone="primary">
            <UnbrokenCode code={formToLearn} />
          </Text>
        )}
      </AnswerGroup>
      {alternatives.length > 0 && (
        <AnswerGroup label={t("drill.alsoAccepted")}>
          {alternatives.map((answer) => (
            <Text key={answer} variant="listing" className="py-0.5">
              <UnbrokenCode code={answer} />
            </Text>
          ))}
        </AnswerGroup>
      )}
      {otherSpellings.length > 0 && (
        <Button
          isCompact
          variant="neutral"
          label={
            isExpanded
              ? t("drill.fewerSpellings")
              : t("drill.moreSpellings", { count: otherSpellings.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
