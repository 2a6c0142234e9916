import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { ServicesProvider } from "@/components/app/services-provider";
import { decodeOptionOrder } from "@/lib/study/choice-answer";
import { getGiven } from "./bank";

/** Lets pending writes land and the double-tap guard expire. */
export async function flushUpdates() {
  for (let pass = 0; pass < 2; pass += 1)
    await act(() => jest.advanceTimersByTimeAsync(300));
}

export async function renderApp(services, initialUrl = "/") {
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>{children}</ServicesProvider>
    ),
  });
  await flushUpdates();
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function readActiveSession({ progressStore }) {
  const [{ session }] = (await progressStore.loadSnapshot()).activeSessions;
  return session;
}

export async function pickOptions(services, isCorrect) {
  const { questionIds, optionOrders, currentIndex } = await readActiveSession(services);
  const order = decodeOptionOrder(optionOrders[currentIndex]);
  for (const optionIndex of getGiven(questionIds[currentIndex], isCorrect).split(",")) {
    fireEvent.press(
      screen.getAllByRole(/radio|checkbox/)[order.indexOf(Number(optionIndex))],
    );
  }
}
