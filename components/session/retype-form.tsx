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
import { Text } from "@/components/ui/text";
import { UnbrokenCode } from "@/components/ui/unbroken-code";
import { gradeTypedAnswer } from "@/lib/study/command-match";
import type { TypedVerdict } from "@/lib/study/command-match";
import { showToast } from "@/lib/toast";
import type { TypedQuestion } from "@/types/content";

/** Practice after a miss. It records no attempt. */
export function RetypeForm({
  question,
  onNext,
}: {
  question: TypedQuestion;
  onNext(): void;
}): ReactElement {
  const { t } = useTranslation();
  const fieldRef = useRef<TerminalFieldHandle>(null);
  const [verdict, setVerdict] = useState<TypedVerdict | null>(null);

  function handleCheck(): void {
    const nextVerdict = gradeTypedAnswer(
      fieldRef.current?.getText() ?? "",
      question.acceptedAnswers,
    );
    if (nextVerdict === "empty") showToast(t("drill.refusal.empty"));
    setVerdict(nextVerdict);
  }

  if (verdict === "correct") {
    return (
      <View className="gap-2">
        <Notice tone="primary" message={t("drill.retypeCorrect")} />
        <Button label={t("session.next")} guardsDoubleTap onPress={onNext} />
      </View>
    );
  }
  return (
    <>
      {verdict === "incorrect" ? (
        <Notice tone="warning" message={t("drill.retypeIncorrect")} />
      ) : (
        <RefusalNotice refusal={verdict} />
      )}
      <Text variant="code" tone="primary">
        <UnbrokenCode code={question.shownAnswers[0]} />
      </Text>
      <TerminalField
        ref={fieldRef}
        autoFocus
        answerForm={question.answerForm}
        onChangeText={() => setVerdict(null)}
        onSubmit={handleCheck}
      />
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          isCompact
          variant="neutral"
          label={t("session.next")}
          onPress={onNext}
          className="grow"
        />
        <Button
          isCompact
          label={t("drill.check")}
          onPress={handleCheck}
          className="grow"
        />
      </View>
      <SymbolKeys fieldRef={fieldRef} />
    </>
  );
}
