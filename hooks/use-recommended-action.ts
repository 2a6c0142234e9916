import { useTranslation } from "react-i18next";

import { MOCK_DURATION_MINUTES, MOCK_QUESTION_COUNT } from "@/constants/study";
import { getTitle } from "@/lib/catalog/localize";
import { countSessionQuestions } from "@/lib/study/question-selection";
import type { Recommendation } from "@/lib/study/recommendation";
import { useLanguage } from "./use-language";
import type { SessionLauncher } from "./use-session-launcher";
import { useSessionSummary } from "./use-session-summary";
import { useStudyContext } from "./use-study-context";

export interface RecommendedAction {
  title: string;
  caption: string;
  buttonLabel: string;
  start(): void;
  /** Present for a saved session, which holds the recommendation until it ends. */
  endSession?(): void;
}

export function useRecommendedAction(
  recommendation: Recommendation,
  launcher: SessionLauncher,
): RecommendedAction {
  const { t } = useTranslation();
  const language = useLanguage();
  const context = useStudyContext();
  const summary = useSessionSummary(
    recommendation.kind === "resume" ? recommendation.session.id : undefined,
  );

  if (recommendation.kind === "resume") {
    return {
      title: t("recommendation.resume"),
      caption: summary ? t("practice.sessionSummary", { ...summary }) : "",
      buttonLabel: t("recommendation.continue"),
      start: () => launcher.resumeSession(recommendation.session.id),
      endSession: () => launcher.endSession(recommendation.session),
    };
  }

  const start = (): void => launcher.launchSession(recommendation.request);
  if (recommendation.kind === "mock") {
    return {
      title: t("recommendation.mock", { id: recommendation.request.examId }),
      caption: t("mock.summary", {
        questions: MOCK_QUESTION_COUNT,
        minutes: MOCK_DURATION_MINUTES,
      }),
      buttonLabel: t("practice.start"),
      start,
    };
  }

  const { request } = recommendation;
  const count = countSessionQuestions(context, request);
  const action = {
    buttonLabel: t(
      request.mode === "lesson" ? "practice.startCount" : "practice.startDrills",
      { count },
    ),
    start,
  };
  if (recommendation.kind !== "unanswered") {
    return {
      title: t(`recommendation.${recommendation.kind}`),
      caption: t(`recommendation.${recommendation.kind}Caption`, {
        count: recommendation.count,
      }),
      ...action,
    };
  }

  const { exam, topic, subtopic } = recommendation.path;
  return {
    title:
      context.states.size === 0
        ? t("recommendation.first", { examId: exam.id, topicId: topic.id })
        : t("recommendation.unanswered"),
    caption: `${t("scope.exam", { id: exam.id })} · ${subtopic.id} ${getTitle(subtopic, language)}`,
    ...action,
  };
}
