import { STORE_TIMEOUT_MS } from "@/constants/limits";
import type { StoreBillingModule, StorePurchase } from "@/modules/store-billing";
import { getDevState, subscribeToDevState, updateDevState } from "./dev-state";
import type { DevState } from "./dev-state";

const PRICE = "$9.99";
const SHEET_DURATION_MS = 400;

function waitForMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function listPurchases(purchase: DevState["purchase"]): StorePurchase[] {
  return purchase === "none"
    ? []
    : [{ token: "fake-token", state: purchase, isFinished: true }];
}

/** "refunded" removes the purchase, and "success" approves a pending one. */
export async function setBillingOutcome(
  billingOutcome: DevState["billingOutcome"],
): Promise<void> {
  let { purchase } = await getDevState();
  if (billingOutcome === "refunded") purchase = "none";
  if (billingOutcome === "success" && purchase === "pending") purchase = "purchased";
  updateDevState({ billingOutcome, purchase });
}

/** Stands in for the native module, so that the production billing rules run in development. */
export const fakeStore: StoreBillingModule = {
  async fetchProduct() {
    const { billingOutcome } = await getDevState();
    if (billingOutcome === "slow") await waitForMs(STORE_TIMEOUT_MS * 2);
    return billingOutcome === "unavailable"
      ? { status: "unavailable" }
      : { status: "ok", price: PRICE };
  },

  async purchaseProduct() {
    await waitForMs(SHEET_DURATION_MS);
    const state = await getDevState();
    if (state.billingOutcome === "cancelled") return { status: "cancelled" };
    if (state.purchase !== "none") return { status: "already-owned" };
    const purchase = state.billingOutcome === "pending" ? "pending" : "purchased";
    updateDevState({ purchase });
    return { status: "ok", purchases: listPurchases(purchase) };
  },

  async queryPurchases() {
    const { billingOutcome, purchase } = await getDevState();
    return billingOutcome === "unavailable"
      ? { status: "unavailable" }
      : { status: "ok", purchases: listPurchases(purchase) };
  },

  finishPurchase: async () => ({ status: "ok" }),
  syncPurchases: async () => ({ status: "ok" }),
  addListener: (_eventName, listener) => ({ remove: subscribeToDevState(listener) }),
};
