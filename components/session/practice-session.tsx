import { useState } from "react";
import type { ReactElement } from "react";
import { router } from "expo-router";

import { KeyboardScreen } from "@/components/ui/screen";
import { useAppSelector } from "@/hooks/redux";
import { useAnswerSubmission } from "@/hooks/use-answer-submission";
import { getResultHref } from "@/lib/navigation";
import { findResumePosition, listServedPositions } from "@/lib/study/session";
import { selectLibrary } from "@/store/slices/librarySlice";
import type { SessionRecord } from "@/types/progress";
import { ChoiceStep } from "./choice-step";
import { QuizHeader } from "./quiz-layout";
import { TypedStep } from "./typed-step";

interface PracticeSessionProps {
  record: SessionRecord;
  initialPosition: number;
}

export function PracticeSession({
  record: { session, attempts },
  initialPosition,
}: PracticeSessionProps): ReactElement {
  const catalog = useAppSelector((state) => state.catalog);
  const library = useAppSelector(selectLibrary);
  // The stored position moves at Submit; the one on screen follows at Next.
  const [position, setPosition] = useState(initialPosition);
  const submission = useAnswerSubmission(session, position);
  const positions = listServedPositions(catalog, session.questionIds);
  const questionIndex = positions.indexOf(position);
  const question = library.getQuestion(session.questionIds[position]);
  const attempt = attempts.find((candidate) => candidate.position === position);

  function handleNext(): void {
    const nextPosition = findResumePosition(catalog, session);
    if (nextPosition === undefined) router.replace(getResultHref(session.id));
    else setPosition(nextPosition);
  }

  const stepProps = { ...submission, attempt, onNext: handleNext };
  return (
    <KeyboardScreen>
      <QuizHeader
        questionNumber={questionIndex + 1}
        answeredCount={questionIndex + (attempt ? 1 : 0)}
        questionCount={positions.length}
      />
      {question.kind === "choice" ? (
        <ChoiceStep
          key={position}
          question={question}
          optionOrder={session.optionOrders[position]}
          {...stepProps}
        />
      ) : (
        <TypedStep key={position} question={question} {...stepProps} />
      )}
    </KeyboardScreen>
  );
}
