import type { AnswerSubmission } from "@/hooks/use-answer-submission";
import type { Attempt } from "@/types/progress";

export interface StepProps<Question> extends AnswerSubmission {
  question: Question;
  /** Present once the answer is stored, which is when feedback shows. */
  attempt?: Attempt;
  onNext(): void;
}
