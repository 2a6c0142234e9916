import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ScreenFooter } from "@/components/ui/screen";
import { Caption } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/redux";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import { useStudyContext } from "@/hooks/use-study-context";
import { countSessionQuestions } from "@/lib/study/question-selection";
import type { PracticeMode, ScopeEntry } from "@/types/progress";

export function StartFooter({
  mode,
  scope,
}: {
  mode: PracticeMode;
  scope: ScopeEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const context = useStudyContext();
  const options = useAppSelector((state) => state.practiceOptions[mode]);
  const { launchSession } = useSessionLauncher();
  const request = { mode, scope, ...options };
  const count = countSessionQuestions(context, request);
  return (
    <ScreenFooter>
      {count === 0 && (
        <Caption aria-live="polite" className="text-center">
          {t("practice.noMatches")}
        </Caption>
      )}
      <Button
        label={count === 0 ? t("practice.start") : t("practice.startCount", { count })}
        isDisabled={count === 0}
        onPress={() => launchSession(request)}
      />
    </ScreenFooter>
  );
}
