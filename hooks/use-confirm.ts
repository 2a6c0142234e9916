import { createContext, use } from "react";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (!requestConfirmation)
    throw new Error("useConfirm needs a ConfirmProvider above it");
  return requestConfirmation;
}
