import { useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { QuizHeader } from "@/components/session/quiz-layout";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { KeyboardScreen } from "@/components/ui/screen";
import { useAppSelector } from "@/hooks/redux";
import { useMockExam } from "@/hooks/use-mock-exam";
import { isDraftComplete } from "@/lib/study/mock-grading";
import { listServedPositions } from "@/lib/study/session";
import { selectLibrary } from "@/store/slices/librarySlice";
import type { SessionRecord } from "@/types/progress";
import { MockQuestion } from "./mock-question";
import { QuestionStrip } from "./question-strip";
import { TimerPill } from "./timer-pill";

interface MockExamProps {
  record: SessionRecord;
  initialPosition: number;
}

export function MockExam({
  record: { session, drafts },
  initialPosition,
}: MockExamProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useAppSelector((state) => state.catalog);
  const library = useAppSelector(selectLibrary);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { hasSaveFailed, saveEdit, submitExam, retrySave } = useMockExam(session);
  const [position, setPosition] = useState(initialPosition);
  // The sheet belongs to this screen, so that it closes when time runs out.
  const [isConfirming, setIsConfirming] = useState(false);

  const { questionIds } = session;
  const entries = listServedPositions(catalog, questionIds).map((entryPosition) => ({
    position: entryPosition,
    isAnswered: isDraftComplete(
      library.getQuestion(questionIds[entryPosition]),
      drafts[entryPosition].given,
    ),
    isFlagged: drafts[entryPosition].flagged,
  }));
  const currentIndex = entries.findIndex((entry) => entry.position === position);
  const answeredCount = entries.filter(({ isAnswered }) => isAnswered).length;
  const openEntries = entries.filter(
    ({ isAnswered, isFlagged }) => !isAnswered || isFlagged,
  );
  const isLast = currentIndex === entries.length - 1;
  const { given, flagged } = drafts[position];

  function moveToPosition(nextPosition: number): void {
    setPosition(nextPosition);
    saveEdit({ currentIndex: nextPosition });
  }

  function handleNext(): void {
    if (isLast) setIsConfirming(true);
    else moveToPosition(entries[currentIndex + 1].position);
  }

  function moveToOpenQuestion(): void {
    setIsConfirming(false);
    moveToPosition(
      (openEntries.find((entry) => entry.position > position) ?? openEntries[0]).position,
    );
  }

  function handleConfirmation(isConfirmed: boolean): void {
    setIsConfirming(false);
    if (isConfirmed) submitExam();
  }

  return (
    <KeyboardScreen>
      <QuizHeader
        questionNumber={currentIndex + 1}
        answeredCount={answeredCount}
        questionCount={entries.length}
      >
        <TimerPill activeMs={session.activeMs} />
        <IconButton
          icon={flagged ? "flag" : "flag-outline"}
          label={t("mock.flag")}
          isChecked={flagged}
          checkedTone="warning"
          onPress={() =>
            saveEdit({ draft: { position, changes: { flagged: !flagged } } })
          }
        />
      </QuizHeader>
      {!isKeyboardVisible && (
        <QuestionStrip
          entries={entries}
          currentIndex={currentIndex}
          onSelect={moveToPosition}
        />
      )}
      <MockQuestion
        key={position}
        question={library.getQuestion(questionIds[position])}
        optionOrder={session.optionOrders[position]}
        given={given}
        onChange={(nextGiven) =>
          saveEdit({ draft: { position, changes: { given: nextGiven } } })
        }
        onNext={handleNext}
      >
        {hasSaveFailed && (
          <Notice tone="destructive" message={t("session.saveFailed")}>
            <Button
              isCompact
              variant="destructive"
              label={t("common.retry")}
              onPress={retrySave}
            />
          </Notice>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            isCompact
            variant="neutral"
            label={t("mock.handIn")}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            isCompact
            variant="secondary"
            label={t("mock.previous")}
            isDisabled={currentIndex === 0}
            onPress={() => moveToPosition(entries[currentIndex - 1].position)}
            className="grow"
          />
          <Button
            isCompact
            label={t(isLast ? "mock.finish" : "session.next")}
            guardsDoubleTap
            onPress={handleNext}
            className="grow"
          />
        </View>
      </MockQuestion>
      {isConfirming && (
        <ConfirmSheet
          title={t("mock.handInTitle")}
          message={t("mock.handInMessage", {
            answered: answeredCount,
            total: entries.length,
            flagged: entries.filter(({ isFlagged }) => isFlagged).length,
          })}
          confirmLabel={t("mock.handIn")}
          onClose={handleConfirmation}
        >
          {openEntries.length > 0 && (
            <Button
              variant="secondary"
              guardsDoubleTap
              label={t("mock.nextOpen")}
              onPress={moveToOpenQuestion}
            />
          )}
        </ConfirmSheet>
      )}
    </KeyboardScreen>
  );
}
