import { useRef, useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Explanation } from "@/components/question/explanation";
import { QuestionPrompt } from "@/components/question/question-prompt";
import { RefusalNotice } from "@/components/question/refusal-notice";
import { SymbolKeys } from "@/components/question/symbol-keys";
import { TerminalField } from "@/components/question/terminal-field";
import type { TerminalFieldHandle } from "@/components/question/terminal-field";
import { TypedReview } from "@/components/question/typed-review";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import { SplitRow } from "@/components/ui/split-row";
import { useDrillInput } from "@/hooks/use-drill-input";
import type { TypedQuestion } from "@/types/content";
import { QuizBody } from "./quiz-layout";
import { RetypeForm } from "./retype-form";
import type { StepProps } from "./step-props";
import { UnsureToggle } from "./unsure-toggle";
import { VerdictFooter } from "./verdict-footer";

export function TypedStep({
  question,
  attempt,
  failedAnswer,
  saveAnswer,
  onNext,
}: StepProps<TypedQuestion>): ReactElement {
  const { t } = useTranslation();
  const fieldRef = useRef<TerminalFieldHandle>(null);
  const input = useDrillInput(fieldRef, saveAnswer);
  const [isRetyping, setIsRetyping] = useState(false);
  return (
    <>
      <QuizBody>
        <QuestionPrompt question={question} />
        {attempt ? (
          <>
            <TypedReview
              question={question}
              given={attempt.given || input.unsubmittedText}
            />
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
        ) : (
          // These scroll with the task, to leave it room above the keyboard of a small phone.
          <View className="grow justify-end">
            <SplitRow>
              <UnsureToggle isUnsure={input.isUnsure} onChange={input.setUnsure} />
              <Button
                isCompact
                guardsDoubleTap
                variant="neutral"
                label={t("drill.showAnswer")}
                onPress={input.showAnswer}
              />
            </SplitRow>
          </View>
        )}
      </QuizBody>
      {attempt ? (
        <VerdictFooter attempt={attempt} onNext={onNext}>
          {isRetyping && <RetypeForm question={question} onNext={onNext} />}
        </VerdictFooter>
      ) : (
        <ScreenFooter>
          {failedAnswer && (
            <Notice tone="destructive" message={t("session.saveFailed")} />
          )}
          <RefusalNotice refusal={input.refusal} />
          <TerminalField
            ref={fieldRef}
            autoFocus
            answerForm={question.answerForm}
            onChangeText={input.handleChangeText}
            onSubmit={input.submitText}
          />
          <SymbolKeys fieldRef={fieldRef}>
            <Button
              isCompact
              label={t(failedAnswer ? "common.retry" : "session.submit")}
              onPress={failedAnswer?.given === "" ? input.showAnswer : input.submitText}
              className="min-w-16"
            />
          </SymbolKeys>
        </ScreenFooter>
      )}
    </>
  );
}
