import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ScopeChildren } from "@/components/lessons/scope-children";
import { ScopeView } from "@/components/lessons/scope-view";
import { ResumeCard } from "@/components/practice/resume-card";
import { ListGroup, ListRow } from "@/components/ui/list";
import { MOCK_DURATION_MINUTES, MOCK_QUESTION_COUNT } from "@/constants/study";
import { useAppSelector } from "@/hooks/redux";
import { useSessionLauncher } from "@/hooks/use-session-launcher";

export default function ExamScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const topics = useAppSelector((state) => state.catalog.topics);
  const { launchSession } = useSessionLauncher();
  return (
    <ScopeView kind="exam" id={id}>
      <ResumeCard mode="mock" />
      <ListGroup>
        <ListRow
          icon="timer"
          title={t("mode.mock")}
          caption={t("mock.summary", {
            questions: MOCK_QUESTION_COUNT,
            minutes: MOCK_DURATION_MINUTES,
          })}
          onPress={() => launchSession({ mode: "mock", examId: id })}
        />
      </ListGroup>
      <ScopeChildren kind="topic" rows={topics.filter(({ examId }) => examId === id)} />
    </ScopeView>
  );
}
