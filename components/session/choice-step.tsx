import { useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Explanation } from "@/components/question/explanation";
import { OptionList } from "@/components/question/option-list";
import { QuestionPrompt } from "@/components/question/question-prompt";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import { useHardwareKeys } from "@/hooks/use-hardware-keys";
import { useMistakeScroll } from "@/hooks/use-mistake-scroll";
import { decodeSelection, encodeSelection } from "@/lib/study/choice-answer";
import type { ChoiceQuestion } from "@/types/content";
import { QuizBody } from "./quiz-layout";
import type { StepProps } from "./step-props";
import { UnsureToggle } from "./unsure-toggle";
import { VerdictFooter } from "./verdict-footer";

type ChoiceStepProps = StepProps<ChoiceQuestion> & { optionOrder: string };

export function ChoiceStep({
  question,
  optionOrder,
  attempt,
  failedAnswer,
  saveAnswer,
  onNext,
}: ChoiceStepProps): ReactElement {
  const { t } = useTranslation();
  const [scrollRef, recordLayout] = useMistakeScroll(attempt?.correct === false);
  const [selection, setSelection] = useState<number[]>([]);
  const [isUnsure, setIsUnsure] = useState(false);
  const canSubmit = !attempt && selection.length === question.correctIdx.length;

  function handleSubmit(): void {
    saveAnswer({ given: encodeSelection(selection), unsure: isUnsure });
  }

  useHardwareKeys({ onEnter: canSubmit ? handleSubmit : undefined });

  return (
    <>
      <QuizBody
        ref={scrollRef}
        onLayout={({ nativeEvent }) =>
          recordLayout({ viewportHeight: nativeEvent.layout.height })
        }
      >
        <QuestionPrompt question={question} />
        <View
          onLayout={({ nativeEvent }) => recordLayout({ listTop: nativeEvent.layout.y })}
        >
          <OptionList
            question={question}
            optionOrder={optionOrder}
            selection={attempt ? decodeSelection(attempt.given) : selection}
            onChange={attempt ? undefined : setSelection}
            onLastMarkLayout={(markBottom) => recordLayout({ markBottom })}
          />
        </View>
        {attempt && <Explanation question={question} />}
      </QuizBody>
      {attempt ? (
        <VerdictFooter attempt={attempt} onNext={onNext} />
      ) : (
        <ScreenFooter>
          {failedAnswer && (
            <Notice tone="destructive" message={t("session.saveFailed")} />
          )}
          <View className="flex-row flex-wrap gap-2">
            <UnsureToggle isUnsure={isUnsure} onChange={setIsUnsure} />
            <Button
              label={t(failedAnswer ? "common.retry" : "session.submit")}
              isDisabled={!canSubmit}
              onPress={handleSubmit}
              className="grow"
            />
          </View>
        </ScreenFooter>
      )}
    </>
  );
}
