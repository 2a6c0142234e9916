import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/ui/list";
import { useFocusedSelector } from "@/hooks/use-focused-selector";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import { useSessionSummary } from "@/hooks/use-session-summary";
import { useStudyContext } from "@/hooks/use-study-context";
import { openPremium } from "@/lib/navigation";
import { isSessionLocked } from "@/lib/study/session";
import type { SessionMode } from "@/types/progress";

/** Offers the unfinished session of one mode, if there is one. */
export function ResumeCard({ mode }: { mode: SessionMode }): ReactElement | null {
  const { t } = useTranslation();
  const { catalog, isPremium } = useStudyContext();
  const session = useFocusedSelector(
    (state) =>
      state.sessions.active.find((record) => record.session.mode === mode)?.session,
  );
  const summary = useSessionSummary(session?.id);
  const { resumeSession } = useSessionLauncher();
  if (!session || !summary) return null;

  const isLocked = isSessionLocked(catalog, session, isPremium);
  return (
    <ListGroup>
      <ListRow
        icon={isLocked ? "lock-closed" : "play"}
        title={isLocked ? t("practice.resumeLocked") : t("home.resume")}
        caption={t("practice.sessionSummary", { ...summary })}
        onPress={isLocked ? openPremium : () => resumeSession(session.id)}
      />
    </ListGroup>
  );
}
