import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Explanation } from "@/components/question/explanation";
import { QuestionPrompt } from "@/components/question/question-prompt";
import { TypedReview } from "@/components/question/typed-review";
import { Button } from "@/components/ui/button";
import type { TypedQuestion } from "@/types/content";
import { DrillFooter } from "./drill-footer";
import { QuizBody } from "./quiz-layout";
import { RetypeForm } from "./retype-form";
import type { StepProps } from "./step-props";
import { VerdictFooter } from "./verdict-footer";

export function TypedStep({
  question,
  attempt,
  onNext,
  ...submission
}: StepProps<TypedQuestion>): ReactElement {
  const { t } = useTranslation();
  const [unsubmittedText, setUnsubmittedText] = useState("");
  const [isRetyping, setIsRetyping] = useState(false);
  return (
    <>
      <QuizBody>
        <QuestionPrompt question={question} />
        {attempt && (
          <>
            <TypedReview question={question} given={attempt.given || unsubmittedText} />
            {!attempt.correct && !isRetyping && (
              <Button
                isCompact
                variant="secondary"
                icon="repeat"
                label={t("drill.retype")}
                onPress={() => setIsRetyping(true)}
              />
            )}
            <Explanation question={question} />
          </>
        )}
      </QuizBody>
      {attempt ? (
        <VerdictFooter attempt={attempt} onNext={onNext}>
          {isRetyping && <RetypeForm question={question} onNext={onNext} />}
        </VerdictFooter>
      ) : (
        <DrillFooter
          answerForm={question.answerForm}
          onShowAnswer={setUnsubmittedText}
          {...submission}
        />
      )}
    </>
  );
}
