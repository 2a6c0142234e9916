import { AccessibilityInfo, Platform } from "react-native";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { createStoreBilling } from "@/lib/device/store-billing";
import { StoreOpenError } from "@/lib/services/progress-store";
import { getGiven } from "../support/bank";
import {
  pickOptions,
  pressControl,
  readActiveSession,
  renderApp,
  flushUpdates,
} from "../support/render-app";
import { createPurchaseList, createScriptedStore } from "../support/scripted-store";
import { createServices } from "../support/services";

let services;

beforeEach(() => {
  services = createServices();
});

async function startOneQuestion(url) {
  await renderApp(services, url);
  await pressControl("1", "radio");
  await pressControl("Start 1 question");
}

test("a lesson runs from Home to Result and back", async () => {
  await renderApp(services);
  expect(screen.getByText("No activity yet")).toBeOnTheScreen();
  await pressControl("Start 10 questions");
  for (let position = 0; position < 10; position += 1) {
    await pickOptions(services, position > 0);
    await pressControl("Submit");
    expect(screen.getByText(position > 0 ? "Correct" : "Incorrect")).toBeOnTheScreen();
    await pressControl("Next");
  }
  expect(screen.getByLabelText("Score 9 / 10")).toBeOnTheScreen();
  await pressControl("Done");
  expect(screen.getByRole("button", { name: "Review 1" })).toBeOnTheScreen();
});

test("a drill is graded and its verdict announced", async () => {
  await startOneQuestion("/commands");
  const field = screen.getByPlaceholderText(/^(Command|Answer)$/);
  fireEvent.changeText(
    field,
    getGiven((await readActiveSession(services)).questionIds[0], true),
  );
  fireEvent(field, "submitEditing");
  await flushUpdates();
  expect(screen.getByText("Now Recalled")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Correct");
});

test("the drill field asks for a keyboard that does not correct", async () => {
  await startOneQuestion("/commands");
  expect(screen.getByPlaceholderText(/^(Command|Answer)$/).props).toMatchObject({
    keyboardType: Platform.OS === "ios" ? "ascii-capable" : "visible-password",
    autoCapitalize: "none",
    autoComplete: "off",
    autoCorrect: false,
    spellCheck: false,
    smartInsertDelete: false,
  });
});

test("a failed write keeps the answer on screen, and Retry records it", async () => {
  jest
    .spyOn(services.progressStore, "recordAnswer")
    .mockRejectedValueOnce(new Error("disk full"));
  await startOneQuestion("/lessons/exam/101");
  await pickOptions(services, true);
  await pressControl("Submit");
  expect(screen.getByText(/^Your answer could not be saved/)).toBeOnTheScreen();
  await pressControl("Retry");
  expect(screen.getByText("Correct")).toBeOnTheScreen();
});

test("a failed hand-in keeps the mock open, and Retry scores it", async () => {
  jest
    .spyOn(services.progressStore, "recordMock")
    .mockRejectedValueOnce(new Error("disk full"));
  await renderApp(services, "/lessons/exam/101");
  await pressControl(/^Mock exam/);
  await pressControl("Hand in");
  fireEvent.press(screen.getAllByRole("button", { name: "Hand in" }).at(-1));
  await flushUpdates();
  await pressControl("Retry");
  expect(screen.getByLabelText("Score 0 / 60")).toBeOnTheScreen();
});

test.each([
  ["Your progress could not be read", new Error("file is not a database")],
  ["Update Suburi to continue", new StoreOpenError("newer-version", "user_version 2")],
])("a store that fails to open says %j", async (title, error) => {
  jest.spyOn(services.progressStore, "loadSnapshot").mockRejectedValue(error);
  await renderApp(services);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test("a drawing error has a way home", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  services.content.loadBanks = async () => [];
  await startOneQuestion("/lessons/exam/101");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  await pressControl("Go to Home");
  consoleError.mockRestore();
  expect(screen.getByText("No activity yet")).toBeOnTheScreen();
});

test("Home waits for neither the question text nor the store", async () => {
  services.content.loadBanks = () => new Promise(() => {});
  services.billing = { ...services.billing, isEntitled: () => new Promise(() => {}) };
  await renderApp(services);
  expect(screen.getByText("Start with 101 – Topic 101")).toBeOnTheScreen();
});

test("a pending purchase unlocks when the store later confirms it", async () => {
  const store = createScriptedStore();
  store.purchaseProduct.mockResolvedValue(createPurchaseList("pending"));
  await renderApp(
    { ...services, billing: createStoreBilling(store, async () => true) },
    "/premium",
  );
  await pressControl("Buy");
  expect(screen.getByText(/^Your purchase is pending/)).toBeOnTheScreen();

  store.queryPurchases.mockResolvedValue(createPurchaseList("purchased"));
  act(store.emitChange);
  await flushUpdates();
  expect(screen.getByText(/^Everything is unlocked/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Your purchase is pending/)).toBeNull();
});
