import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import type { PurchaseOutcome, RestoreOutcome } from "@/lib/services/billing";
import type { AppThunk } from "@/store";
import { updateSettings } from "./settingsSlice";

export type BillingOperation = "buy" | "restore";
export type BillingOutcome = PurchaseOutcome | RestoreOutcome;

export interface PremiumState {
  runningOperation: BillingOperation | null;
  outcome: BillingOutcome | null;
  isPurchasePending: boolean;
  /** Tells an entitlement check that Premium was granted while it waited for the store. */
  grantCount: number;
}

const UNLOCKING_OUTCOMES: BillingOutcome[] = ["purchased", "already-owned", "restored"];

const initialState: PremiumState = {
  runningOperation: null,
  outcome: null,
  isPurchasePending: false,
  grantCount: 0,
};

const premiumSlice = createSlice({
  name: "premium",
  initialState,
  reducers: {
    beginOperation(state, action: PayloadAction<BillingOperation>) {
      state.runningOperation = action.payload;
      state.outcome = null;
    },
    endOperation(state, action: PayloadAction<BillingOutcome>) {
      state.runningOperation = null;
      state.outcome = action.payload;
      if (action.payload === "pending") state.isPurchasePending = true;
    },
    setPurchasePending(state, action: PayloadAction<boolean>) {
      state.isPurchasePending = action.payload;
    },
    clearBillingOutcome(state) {
      state.outcome = null;
    },
    recordGrant(state) {
      state.grantCount += 1;
      state.isPurchasePending = false;
    },
  },
});

const { beginOperation, endOperation, recordGrant, setPurchasePending } =
  premiumSlice.actions;
export const { clearBillingOutcome } = premiumSlice.actions;
export default premiumSlice.reducer;

function storeEntitlement(isPremium: boolean): AppThunk {
  return (dispatch, getState, { environment }) => {
    // A message such as "pending" is out of date once the entitlement changes.
    if (isPremium !== getState().settings.isPremium) dispatch(clearBillingOutcome());
    if (isPremium) dispatch(recordGrant());
    dispatch(updateSettings({ isPremium, lastEntitlementCheck: environment.getTime() }));
  };
}

export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const { grantCount } = getState().premium;
    const isEntitled = await billing.isEntitled();
    const isOutdatedRefusal = !isEntitled && getState().premium.grantCount !== grantCount;
    if (isEntitled !== null && !isOutdatedRefusal) dispatch(storeEntitlement(isEntitled));
    if (isEntitled === false)
      dispatch(setPurchasePending(await billing.hasPendingPurchase()));
  };
}

export function runBillingOperation(
  operation: BillingOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    if (getState().premium.runningOperation) return;
    dispatch(beginOperation(operation));
    const outcome = await billing[operation]();
    if (UNLOCKING_OUTCOMES.includes(outcome)) dispatch(storeEntitlement(true));
    if (outcome === "nothing-to-restore") dispatch(storeEntitlement(false));
    dispatch(endOperation(outcome));
  };
}
