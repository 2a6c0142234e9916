import { useRef } from "react";
import type { PropsWithChildren, ReactElement } from "react";

import { OptionList } from "@/components/question/option-list";
import { QuestionPrompt } from "@/components/question/question-prompt";
import { RefusalNotice } from "@/components/question/refusal-notice";
import { SymbolKeys } from "@/components/question/symbol-keys";
import { TerminalField } from "@/components/question/terminal-field";
import type { TerminalFieldHandle } from "@/components/question/terminal-field";
import { QuizBody } from "@/components/session/quiz-layout";
import { ScreenFooter } from "@/components/ui/screen";
import { useHardwareKeys } from "@/hooks/use-hardware-keys";
import { decodeSelection, encodeSelection } from "@/lib/study/choice-answer";
import { findRefusal } from "@/lib/study/command-match";
import type { Question } from "@/types/content";

type MockQuestionProps = PropsWithChildren<{
  question: Question;
  optionOrder: string;
  given: string;
  onChange(given: string): void;
  onNext(): void;
}>;

/** One question with a changeable answer and no feedback. The children go in its footer. */
export function MockQuestion({
  question,
  optionOrder,
  given,
  onChange,
  onNext,
  children,
}: MockQuestionProps): ReactElement {
  const fieldRef = useRef<TerminalFieldHandle>(null);
  useHardwareKeys({ onEnter: onNext });
  return (
    <>
      <QuizBody>
        <QuestionPrompt question={question} />
        {question.kind === "choice" && (
          <OptionList
            question={question}
            optionOrder={optionOrder}
            selection={decodeSelection(given)}
            onChange={(selection) => onChange(encodeSelection(selection))}
          />
        )}
      </QuizBody>
      {question.kind === "choice" ? (
        <ScreenFooter>{children}</ScreenFooter>
      ) : (
        <ScreenFooter>
          <RefusalNotice refusal={findRefusal(given)} />
          <TerminalField
            ref={fieldRef}
            autoFocus={given === ""}
            answerForm={question.answerForm}
            initialText={given}
            onChangeText={onChange}
            onSubmit={onNext}
          />
          {children}
          <SymbolKeys fieldRef={fieldRef} />
        </ScreenFooter>
      )}
    </>
  );
}
