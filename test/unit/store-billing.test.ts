import { createStoreBilling } from "@/lib/device/store-billing";
import { createPurchaseList, createScriptedStore } from "../support/scripted-store";

const UNAVAILABLE = { status: "unavailable" };
const NO_PURCHASES = { status: "ok", purchases: [] };

let store;
let isOnline;
let billing;

beforeEach(() => {
  jest.useFakeTimers();
  store = createScriptedStore();
  isOnline = true;
  billing = createStoreBilling(store, async () => isOnline);
});

afterEach(() => jest.useRealTimers());

function resolveAfter(delayMs, value) {
  return () => new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

test("the price is the store's own text", async () => {
  expect(await billing.getPrice()).toBe("¥1,500");
});

test("without the native module nothing is available and nothing unlocks", async () => {
  const absent = createStoreBilling(null, async () => true);
  expect(
    await Promise.all([
      absent.getPrice(),
      absent.buy(),
      absent.restore(),
      absent.isEntitled(),
    ]),
  ).toEqual([null, "unavailable", "unavailable", null]);
});

describe("buy", () => {
  test.each([
    [createPurchaseList("purchased"), "purchased", 1],
    [createPurchaseList("pending"), "pending", 0],
    [createPurchaseList("unverified"), "unavailable", 0],
    [NO_PURCHASES, "unavailable", 0],
    [{ status: "cancelled" }, "cancelled", 0],
    [UNAVAILABLE, "unavailable", 0],
  ])(
    "the sheet's answer %j is %s, and finishes %i purchases",
    async (response, outcome, finishCount) => {
      store.purchaseProduct.mockResolvedValue(response);
      expect(await billing.buy()).toBe(outcome);
      expect(store.finishPurchase).toHaveBeenCalledTimes(finishCount);
    },
  );

  test.each([
    [createPurchaseList("purchased"), "already-owned"],
    [createPurchaseList("pending"), "pending"],
    [NO_PURCHASES, "unavailable"],
  ])("already owned, with the query's answer %j, is %s", async (response, outcome) => {
    store.purchaseProduct.mockResolvedValue({ status: "already-owned" });
    store.queryPurchases.mockResolvedValue(response);
    expect(await billing.buy()).toBe(outcome);
  });

  test("offline, the sheet does not open although the store has a cached price", async () => {
    isOnline = false;
    expect(await billing.buy()).toBe("unavailable");
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  test.each(["fetchProduct", "purchaseProduct"])(
    "an exception from %s is unavailable",
    async (method) => {
      store[method].mockRejectedValue(new Error("native failure"));
      expect(await billing.buy()).toBe("unavailable");
    },
  );

  test("reaching the store times out at 15 seconds", async () => {
    store.fetchProduct.mockImplementation(() => new Promise(() => {}));
    const onOutcome = jest.fn();
    void billing.buy().then(onOutcome);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onOutcome).toHaveBeenCalledWith("unavailable");
  });

  test("a product that arrives after the timeout does not open the sheet", async () => {
    store.fetchProduct.mockImplementation(
      resolveAfter(20_000, { status: "ok", price: "$1" }),
    );
    void billing.buy();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  test("time on the sheet has no timeout", async () => {
    store.purchaseProduct.mockImplementation(
      resolveAfter(600_000, createPurchaseList("purchased")),
    );
    const outcome = billing.buy();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(await outcome).toBe("purchased");
  });

  test("a failed acknowledgement still unlocks", async () => {
    store.finishPurchase.mockRejectedValue(new Error("native failure"));
    expect(await billing.buy()).toBe("purchased");
  });
});

describe("restore", () => {
  test.each([
    [createPurchaseList("purchased", true), "restored"],
    [createPurchaseList("pending"), "pending"],
    [createPurchaseList("revoked"), "nothing-to-restore"],
    [NO_PURCHASES, "nothing-to-restore"],
    [UNAVAILABLE, "unavailable"],
  ])("the query's answer %j is %s", async (response, outcome) => {
    store.queryPurchases.mockResolvedValue(response);
    expect(await billing.restore()).toBe(outcome);
  });

  test.each(["cancelled", "unavailable"])(
    "a sign-in that ends as %s after a minute reports that",
    async (status) => {
      store.syncPurchases.mockImplementation(resolveAfter(60_000, { status }));
      const outcome = billing.restore();
      await jest.advanceTimersByTimeAsync(60_000);
      expect(await outcome).toBe(status);
    },
  );

  test("offline is unavailable", async () => {
    isOnline = false;
    expect(await billing.restore()).toBe("unavailable");
  });
});

describe("isEntitled", () => {
  test.each([
    [createPurchaseList("purchased", true), true, true],
    [createPurchaseList("purchased", true), false, true],
    [NO_PURCHASES, true, false],
    [NO_PURCHASES, false, null],
    [createPurchaseList("revoked"), true, false],
    [createPurchaseList("pending"), true, false],
    [createPurchaseList("unverified"), true, null],
    [UNAVAILABLE, true, null],
  ])("the query's answer %j with online %s is %s", async (response, online, expected) => {
    isOnline = online;
    store.queryPurchases.mockResolvedValue(response);
    expect(await billing.isEntitled()).toBe(expected);
  });

  test("an empty list from a store that cannot be reached is unknown", async () => {
    store.fetchProduct.mockResolvedValue(UNAVAILABLE);
    expect(await billing.isEntitled()).toBeNull();
  });

  test("finishes a purchase that was completed while the app was closed", async () => {
    store.queryPurchases.mockResolvedValue(createPurchaseList("purchased"));
    await billing.isEntitled();
    expect(store.finishPurchase).toHaveBeenCalledWith("token-1");
  });

  test("never asks for the store password", async () => {
    await billing.isEntitled();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});
