import { useState } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { Keyboard } from "react-native";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ConfirmContext } from "@/hooks/use-confirm";
import type { Confirmation } from "@/hooks/use-confirm";

interface PendingConfirmation {
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ confirmation, resolve }));
  }

  function handleClose(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmSheet {...pending.confirmation} onClose={handleClose} />}
    </ConfirmContext>
  );
}
