export function createPurchaseList(state, isFinished = false) {
  return { status: "ok", purchases: [{ token: "token-1", state, isFinished }] };
}

/** A native billing module with nothing owned, where a purchase succeeds. */
export function createScriptedStore() {
  const listeners = new Set<() => void>();
  return {
    fetchProduct: jest.fn().mockResolvedValue({ status: "ok", price: "¥1,500" }),
    purchaseProduct: jest.fn().mockResolvedValue(createPurchaseList("purchased")),
    queryPurchases: jest.fn().mockResolvedValue({ status: "ok", purchases: [] }),
    finishPurchase: jest.fn().mockResolvedValue({ status: "ok" }),
    syncPurchases: jest.fn().mockResolvedValue({ status: "ok" }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitChange: () => listeners.forEach((listener) => listener()),
  };
}
