import { useRef, useState } from "react";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";

import { findRefusal } from "@/lib/study/command-match";
import type { TypedRefusal } from "@/lib/study/command-match";
import { hideToast, showToast } from "@/lib/toast";
import type { AnswerSubmission } from "./use-answer-submission";
import { useLanguage } from "./use-language";
import { useStopwatch } from "./use-stopwatch";

export interface DrillInput {
  isUnsure: boolean;
  refusal: TypedRefusal | null;
  /** What was in the field when Show answer was pressed. */
  unsubmittedText: string;
  setUnsure(isUnsure: boolean): void;
  handleChangeText(): void;
  submitText(): void;
  showAnswer(): void;
}

/** Times one drill from its prompt, and turns the field's text into an answer or a refusal. */
export function useDrillInput(
  fieldRef: RefObject<{ getText(): string; focus(): void } | null>,
  saveAnswer: AnswerSubmission["saveAnswer"],
): DrillInput {
  const { t } = useTranslation();
  const language = useLanguage();
  const getElapsedMs = useStopwatch();
  const firstKeyMs = useRef<number | null>(null);
  const [isUnsure, setIsUnsure] = useState(false);
  const [refusal, setRefusal] = useState<TypedRefusal | null>(null);
  const [unsubmittedText, setUnsubmittedText] = useState("");

  function saveTimedAnswer(given: string): void {
    saveAnswer({
      given,
      unsure: isUnsure,
      timing: { firstKeyMs: firstKeyMs.current, submitMs: getElapsedMs(), language },
    });
  }

  function setUnsure(nextIsUnsure: boolean): void {
    setIsUnsure(nextIsUnsure);
    fieldRef.current?.focus();
  }

  function handleChangeText(): void {
    if (firstKeyMs.current === null) firstKeyMs.current = getElapsedMs();
    if (refusal === "empty") hideToast();
    if (refusal) setRefusal(null);
  }

  function submitText(): void {
    const text = fieldRef.current?.getText() ?? "";
    const textRefusal = findRefusal(text);
    if (textRefusal === null) return saveTimedAnswer(text);
    if (textRefusal === "empty") showToast(t("drill.refusal.empty"));
    setRefusal(textRefusal);
    fieldRef.current?.focus();
  }

  function showAnswer(): void {
    setUnsubmittedText(fieldRef.current?.getText() ?? "");
    saveTimedAnswer("");
  }

  return {
    isUnsure,
    refusal,
    unsubmittedText,
    setUnsure,
    handleChangeText,
    submitText,
    showAnswer,
  };
}
