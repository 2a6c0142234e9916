import { useEffect } from "react";

import { checkEntitlement } from "@/store/slices/premiumSlice";
import { useAppDispatch } from "./redux";
import { useForegroundDispatch } from "./use-foreground-dispatch";
import { useServices } from "./use-services";

export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();

  useForegroundDispatch(checkEntitlement);
  useEffect(
    () => billing.addChangeListener(() => void dispatch(checkEntitlement())),
    [billing, dispatch],
  );
}
