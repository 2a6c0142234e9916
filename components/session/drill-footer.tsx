import { useRef, useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { RefusalNotice } from "@/components/question/refusal-notice";
import { SymbolKeys } from "@/components/question/symbol-keys";
import { TerminalField } from "@/components/question/terminal-field";
import type { TerminalFieldHandle } from "@/components/question/terminal-field";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import type { AnswerSubmission } from "@/hooks/use-answer-submission";
import { useLanguage } from "@/hooks/use-language";
import { useStopwatch } from "@/hooks/use-stopwatch";
import { findRefusal } from "@/lib/study/command-match";
import type { TypedRefusal } from "@/lib/study/command-match";
import { showToast } from "@/lib/toast";
import type { TypedQuestion } from "@/types/content";
import { UnsureToggle } from "./unsure-toggle";

interface DrillFooterProps extends AnswerSubmission {
  answerForm: TypedQuestion["answerForm"];
  /** Receives the unsubmitted text when Show answer is pressed. */
  onShowAnswer(typedText: string): void;
}

/** The field, keys and actions of an unanswered drill. It times the recall. */
export function DrillFooter({
  answerForm,
  failedAnswer,
  saveAnswer,
  onShowAnswer,
}: DrillFooterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getElapsedMs = useStopwatch();
  const fieldRef = useRef<TerminalFieldHandle>(null);
  const firstKeyMs = useRef<number | null>(null);
  const [isUnsure, setIsUnsure] = useState(false);
  const [refusal, setRefusal] = useState<TypedRefusal | null>(null);

  function saveTimedAnswer(given: string): void {
    saveAnswer({
      given,
      unsure: isUnsure,
      timing: { firstKeyMs: firstKeyMs.current, submitMs: getElapsedMs(), language },
    });
  }

  function handleChangeText(): void {
    if (firstKeyMs.current === null) firstKeyMs.current = getElapsedMs();
    if (refusal) setRefusal(null);
  }

  function handleShowAnswer(): void {
    onShowAnswer(fieldRef.current?.getText() ?? "");
    saveTimedAnswer("");
  }

  function handleSubmit(): void {
    const text = fieldRef.current?.getText() ?? "";
    const textRefusal = findRefusal(text);
    if (textRefusal === null) return saveTimedAnswer(text);
    if (textRefusal === "empty") showToast(t("drill.refusal.empty"));
    setRefusal(textRefusal);
    fieldRef.current?.focus();
  }

  function handleUnsureChange(nextIsUnsure: boolean): void {
    setIsUnsure(nextIsUnsure);
    fieldRef.current?.focus();
  }

  return (
    <ScreenFooter>
      {failedAnswer && <Notice tone="destructive" message={t("session.saveFailed")} />}
      <RefusalNotice refusal={refusal} />
      <TerminalField
        ref={fieldRef}
        autoFocus
        answerForm={answerForm}
        onChangeText={handleChangeText}
        onSubmit={handleSubmit}
      />
      <View className="flex-row flex-wrap gap-1.5">
        <UnsureToggle isUnsure={isUnsure} onChange={handleUnsureChange} />
        <Button
          isCompact
          guardsDoubleTap
          variant="neutral"
          label={t("drill.showAnswer")}
          onPress={handleShowAnswer}
        />
        <Button
          isCompact
          label={t(failedAnswer ? "common.retry" : "session.submit")}
          onPress={failedAnswer?.given === "" ? handleShowAnswer : handleSubmit}
          className="grow"
        />
      </View>
      <SymbolKeys onInsert={(symbol) => fieldRef.current?.insertText(symbol)} />
    </ScreenFooter>
  );
}
