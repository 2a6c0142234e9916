import { createStoreBilling } from "@/lib/device/store-billing";
import { EMPTY_HISTORY } from "@/lib/services/progress-store";
import { parseSettings } from "@/lib/settings";
import { findResumePosition } from "@/lib/study/session";
import { checkEntitlement, runBillingOperation } from "@/store/slices/premiumSlice";
import { replaceProgress } from "@/store/slices/progressSlice";
import { updateSettings } from "@/store/slices/settingsSlice";
import { launchStore } from "../support/app-store";
import { createContentBundle } from "../support/bank";
import { TODAY } from "../support/environment";
import { createScriptedStore } from "../support/scripted-store";
import { createServices, createSettingsStorage } from "../support/services";
import { createRequest } from "../support/study";

/** A lesson of three with its first question answered wrong. */
async function launchWithLesson() {
  const services = createServices();
  const app = await launchStore(services);
  const session = await app.startSession(createRequest({ length: 3 }));
  await app.answerQuestion(session, 0, false);
  return { services, app, session };
}

test("a session killed after its last Submit is finished", async () => {
  const { services, app, session } = await launchWithLesson();
  await app.answerQuestion(session, 1, true);
  await app.answerQuestion(session, 2, true);
  expect((await services.progressStore.findSession(session.id)).session.status).toBe(
    "finished",
  );
});

describe("after a content update", () => {
  async function relaunchWithout(positions) {
    const { services, session } = await launchWithLesson();
    const content = createContentBundle(
      positions.map((position) => session.questionIds[position]),
    );
    return { services, session, app: await launchStore({ ...services, content }) };
  }

  test("Resume skips a removed question", async () => {
    const { app, session } = await relaunchWithout([1]);
    expect(findResumePosition(app.getState().catalog, app.getSession(session.id))).toBe(
      2,
    );
  });

  test("a session with nothing left to ask is finished", async () => {
    const { services, app, session } = await relaunchWithout([1, 2]);
    expect(app.getState().sessions.active).toEqual([]);
    expect((await services.progressStore.findSession(session.id)).session.status).toBe(
      "finished",
    );
  });

  test("a removed question keeps its attempt and its daily total", async () => {
    const { services, app } = await relaunchWithout([0]);
    expect((await services.progressStore.readHistory()).attempts).toHaveLength(1);
    expect(app.getState().progress.dailyStats.get(TODAY).answered).toBe(1);
  });
});

test("Reset clears progress and keeps language, theme, goal and Premium", async () => {
  const { app } = await launchWithLesson();
  const settings = { language: "ja", theme: "dark", dailyGoal: 35, isPremium: true };
  app.dispatch(updateSettings(settings));
  await app.dispatch(replaceProgress(EMPTY_HISTORY));
  expect(app.getState().progress.states.size).toBe(0);
  expect(app.getState().sessions.active).toEqual([]);
  expect(app.getState().settings).toMatchObject(settings);
});

describe("a damaged Settings record", () => {
  test.each([
    "{cut off",
    "null",
    "[1]",
    '{"language":"\\"xx\\"","dailyGoal":"-3","isPremium":"\\"yes\\"","_persist":"7"}',
  ])("%s gives the defaults and leaves progress alone", async (text) => {
    // redux-persist logs an unreadable record outside production.
    const consoleLog = jest.spyOn(console, "log").mockImplementation();
    const { services } = await launchWithLesson();
    const app = await launchStore({
      ...services,
      settingsStorage: createSettingsStorage(text),
    });
    consoleLog.mockRestore();
    expect(app.getState().settings).toMatchObject({
      ...parseSettings(),
      _persist: { rehydrated: true },
    });
    expect(app.getState().progress.states.size).toBe(1);
  });

  test("keeps its undamaged fields", () => {
    expect(parseSettings({ language: "ja", targetDay: "soon" })).toMatchObject({
      language: "ja",
      targetDay: null,
    });
  });
});

describe("entitlement", () => {
  let store;
  let app;

  beforeEach(async () => {
    store = createScriptedStore();
    app = await launchStore(
      createServices({ billing: createStoreBilling(store, async () => true) }),
    );
  });

  test("a purchase unlocks Premium and stores the check time", async () => {
    await app.dispatch(runBillingOperation("buy"));
    expect(app.getState().settings).toMatchObject({
      isPremium: true,
      lastEntitlementCheck: expect.any(Number),
    });
  });

  test("two taps on Buy open one sheet", async () => {
    await Promise.all([
      app.dispatch(runBillingOperation("buy")),
      app.dispatch(runBillingOperation("buy")),
    ]);
    expect(store.purchaseProduct).toHaveBeenCalledTimes(1);
  });

  test("an unreachable store changes nothing", async () => {
    await app.dispatch(runBillingOperation("buy"));
    const { settings } = app.getState();
    store.fetchProduct.mockResolvedValue({ status: "unavailable" });
    await app.dispatch(checkEntitlement());
    expect(app.getState().settings).toBe(settings);
  });

  test("a check that began before a purchase does not revoke it", async () => {
    let answerQuery;
    store.queryPurchases.mockReturnValue(
      new Promise((resolve) => (answerQuery = resolve)),
    );
    const check = app.dispatch(checkEntitlement());
    await app.dispatch(runBillingOperation("buy"));
    answerQuery({ status: "ok", purchases: [] });
    await check;
    expect(app.getState().settings.isPremium).toBe(true);
  });

  test("a refund locks Premium and keeps its progress", async () => {
    await app.dispatch(runBillingOperation("buy"));
    const session = await app.startSession(createRequest({ scope: ["exam:201"] }));
    await app.answerQuestion(session, 0, true);
    await app.dispatch(checkEntitlement());
    expect(app.getState().settings.isPremium).toBe(false);
    expect(app.getState().progress.states.size).toBe(1);
    expect(app.getSession(session.id)).toMatchObject({
      status: "active",
      currentIndex: 1,
    });
  });
});
