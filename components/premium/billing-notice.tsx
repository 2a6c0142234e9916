import { useCallback } from "react";
import type { ReactElement } from "react";
import { useFocusEffect } from "expo-router";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { TintTone } from "@/components/ui/tint";
import { useAppDispatch } from "@/hooks/redux";
import { useFocusedSelector } from "@/hooks/use-focused-selector";
import { clearBillingOutcome } from "@/store/slices/premiumSlice";
import type { BillingOutcome } from "@/store/slices/premiumSlice";

const TONES: Record<BillingOutcome, TintTone> = {
  purchased: "primary",
  "already-owned": "primary",
  restored: "primary",
  pending: "warning",
  cancelled: "muted-foreground",
  "nothing-to-restore": "muted-foreground",
  unavailable: "destructive",
};

/** The outcome of the last Buy or Restore, until the screen is left, or a pending purchase. */
export function BillingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outcome = useFocusedSelector(
    ({ premium }) => premium.outcome ?? (premium.isPurchasePending ? "pending" : null),
  );
  useFocusEffect(useCallback(() => () => dispatch(clearBillingOutcome()), [dispatch]));
  return (
    outcome && <Notice tone={TONES[outcome]} message={t(`premium.outcome.${outcome}`)} />
  );
}
