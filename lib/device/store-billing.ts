import { PREMIUM_PRODUCT_ID } from "@/constants/identifiers";
import { STORE_TIMEOUT_MS } from "@/constants/limits";
import type { Billing, PurchaseOutcome, RestoreOutcome } from "@/lib/services/billing";
import type { StoreBillingModule, StorePurchase } from "@/modules/store-billing";

type Ownership = "owned" | "pending" | "not-owned" | "unknown";

const ABSENT_STORE_BILLING: Billing = {
  getPrice: async () => null,
  buy: async () => "unavailable",
  restore: async () => "unavailable",
  isEntitled: async () => null,
  hasPendingPurchase: async () => false,
  addChangeListener: () => () => {},
};

/** Resolves to null on failure or timeout. Never wrap a call that waits for the user. */
function callWithTimeout<Result>(call: () => Promise<Result>): Promise<Result | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), STORE_TIMEOUT_MS);
    call()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

function bindStoreModule(
  store: StoreBillingModule,
  isOnline: () => Promise<boolean>,
): Billing {
  /** Both stores answer from a cache when offline, so a price alone proves no connection. */
  function getPrice(): Promise<string | null> {
    return callWithTimeout(async () => {
      if (!(await isOnline())) return null;
      const product = await store.fetchProduct(PREMIUM_PRODUCT_ID);
      return product.status === "ok" ? product.price : null;
    });
  }

  async function isStoreReachable(): Promise<boolean> {
    return (await getPrice()) !== null;
  }

  /** Unlocking does not wait for this. A failure is retried by the next entitlement check. */
  function finishPurchase({ token, isFinished }: StorePurchase): void {
    if (!isFinished) void callWithTimeout(() => store.finishPurchase(token));
  }

  function processPurchases(purchases: StorePurchase[]): Ownership {
    purchases
      .filter(({ state }) => state === "purchased" || state === "revoked")
      .forEach(finishPurchase);
    const states = purchases.map(({ state }) => state);
    if (states.includes("purchased")) return "owned";
    if (states.includes("pending")) return "pending";
    return states.includes("unverified") ? "unknown" : "not-owned";
  }

  async function queryOwnership(): Promise<Ownership> {
    const result = await callWithTimeout(() => store.queryPurchases(PREMIUM_PRODUCT_ID));
    return result?.status === "ok" ? processPurchases(result.purchases) : "unknown";
  }

  async function buyPremium(): Promise<PurchaseOutcome> {
    if (!(await isStoreReachable())) return "unavailable";
    const result = await store.purchaseProduct(PREMIUM_PRODUCT_ID);
    if (result.status === "cancelled" || result.status === "unavailable")
      return result.status;
    const ownership =
      result.status === "ok"
        ? processPurchases(result.purchases)
        : await queryOwnership();
    if (ownership === "owned")
      return result.status === "ok" ? "purchased" : "already-owned";
    return ownership === "pending" ? "pending" : "unavailable";
  }

  async function restorePremium(): Promise<RestoreOutcome> {
    if (!(await isStoreReachable())) return "unavailable";
    const { status } = await store.syncPurchases();
    if (status !== "ok") return status;
    const outcomes: Record<Ownership, RestoreOutcome> = {
      owned: "restored",
      pending: "pending",
      "not-owned": "nothing-to-restore",
      unknown: "unavailable",
    };
    return outcomes[await queryOwnership()];
  }

  async function isEntitled(): Promise<boolean | null> {
    const ownership = await queryOwnership();
    if (ownership === "owned") return true;
    // An offline cache that lost the purchase looks the same as "never bought".
    return ownership !== "unknown" && (await isStoreReachable()) ? false : null;
  }

  return {
    getPrice,
    buy: () => buyPremium().catch(() => "unavailable"),
    restore: () => restorePremium().catch(() => "unavailable"),
    isEntitled,
    hasPendingPurchase: async () => (await queryOwnership()) === "pending",
    addChangeListener(listener) {
      const subscription = store.addListener("onPurchasesChanged", listener);
      return () => subscription.remove();
    },
  };
}

/** `store` is null where the native module is absent: in a browser and in Expo Go. */
export function createStoreBilling(
  store: StoreBillingModule | null,
  isOnline: () => Promise<boolean>,
): Billing {
  return store ? bindStoreModule(store, isOnline) : ABSENT_STORE_BILLING;
}
