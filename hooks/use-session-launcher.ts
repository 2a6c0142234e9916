import { useRef } from "react";
import { router, useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";

import type { SessionRequest } from "@/lib/study/session";
import { showToast } from "@/lib/toast";
import { abandonSession, saveSession, startSession } from "@/store/slices/sessionThunks";
import type { Session, SessionMode } from "@/types/progress";
import { useAppDispatch, useAppStore } from "./redux";
import { useConfirm } from "./use-confirm";

export interface SessionLauncher {
  launchSession(request: SessionRequest): void;
  resumeSession(sessionId: string): void;
  endSession(session: Session): void;
}

export function useSessionLauncher(
  navigationMethod: "push" | "replace" = "push",
): SessionLauncher {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isOpening = useRef(false);

  async function confirmAbandoning(
    mode: SessionMode,
    action: "replace" | "end",
  ): Promise<boolean> {
    const { active } = store.getState().sessions;
    if (!active.some(({ session }) => session.mode === mode)) return true;
    return requestConfirmation({
      title: t(`practice.${action}Title`),
      message: t(`practice.abandonMessage.${mode}`),
      confirmLabel: t(`practice.${action}Confirm`),
      isDestructive: mode === "mock",
    });
  }

  async function endSession({ id, mode }: Session): Promise<void> {
    if (!(await confirmAbandoning(mode, "end"))) return;
    await dispatch(abandonSession(id)).catch(() => showToast(t("common.saveFailed")));
  }

  /** Ignores the second half of a double tap, which would open two screens. */
  function openSession(prepareSession: () => Promise<string | null>): void {
    if (isOpening.current || !navigation.isFocused()) return;
    isOpening.current = true;
    prepareSession()
      .then((sessionId) => {
        if (sessionId)
          router[navigationMethod]({
            pathname: "/session/[sessionId]",
            params: { sessionId },
          });
      })
      .catch(() => showToast(t("common.saveFailed")))
      .finally(() => {
        isOpening.current = false;
      });
  }

  return {
    endSession,
    launchSession: (request) =>
      openSession(async () => {
        if (!(await confirmAbandoning(request.mode, "replace"))) return null;
        const sessionId = await dispatch(startSession(request));
        if (!sessionId) showToast(t("practice.noMatches"));
        return sessionId;
      }),
    resumeSession: (sessionId) =>
      openSession(async () => {
        await dispatch(saveSession(sessionId));
        return sessionId;
      }),
  };
}
