import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { DueCard } from "@/components/practice/due-card";
import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list";
import { useNextSteps } from "@/hooks/use-next-steps";
import { useRecommendedAction } from "@/hooks/use-recommended-action";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import { createListRequest } from "@/lib/study/question-selection";
import { listWrongIds } from "@/lib/study/session-result";
import type { ResultItem } from "@/lib/study/session-result";

export function ResultActions({ items }: { items: ResultItem[] }): ReactElement {
  const { t } = useTranslation();
  const wrongChoiceIds = listWrongIds(items, "choice");
  const wrongTypedIds = listWrongIds(items, "command");
  // A session holds one kind, so a mock's Result stays underneath for the second review.
  const hasBothKinds = wrongChoiceIds.length > 0 && wrongTypedIds.length > 0;
  const launcher = useSessionLauncher(hasBothKinds ? "push" : "replace");
  const { steps, recommendation } = useNextSteps();
  const nextAction = useRecommendedAction(recommendation, launcher);
  const reviewChoice = (): void =>
    launcher.launchSession(createListRequest("lesson", wrongChoiceIds));
  const reviewTyped = (): void =>
    launcher.launchSession(createListRequest("command", wrongTypedIds));

  return (
    <View className="gap-2">
      {wrongChoiceIds.length + wrongTypedIds.length > 0 && (
        <Button
          icon="refresh"
          label={t("result.reviewWrong")}
          onPress={wrongChoiceIds.length > 0 ? reviewChoice : reviewTyped}
        />
      )}
      {hasBothKinds && (
        <Button
          variant="secondary"
          icon="terminal-outline"
          label={t("result.reviewWrongTyped", { count: wrongTypedIds.length })}
          onPress={reviewTyped}
        />
      )}
      <ListGroup>
        <ListRow
          icon="play"
          title={t("result.upNext", { title: nextAction.title })}
          caption={nextAction.caption}
          onPress={nextAction.start}
        />
      </ListGroup>
      {steps.due && recommendation.kind !== "due" && (
        <DueCard due={steps.due} launcher={launcher} />
      )}
    </View>
  );
}
