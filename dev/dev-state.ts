import { useSyncExternalStore } from "react";
import AsyncStorage from "@react-native-async-storage/async-storage";

export const BILLING_OUTCOMES = [
  "success",
  "cancelled",
  "unavailable",
  "slow",
  "pending",
  "refunded",
] as const;
export const AD_OUTCOMES = ["loaded", "failed"] as const;

export interface DevState {
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  adOutcome: (typeof AD_OUTCOMES)[number];
  /** What the fake store's account holds. */
  purchase: "none" | "pending" | "purchased";
}

const STORAGE_KEY = "suburi-dev-state";
const listeners = new Set<() => void>();
let state: DevState = {
  billingOutcome: "success",
  adOutcome: "loaded",
  purchase: "none",
};

export function updateDevState(changes: Partial<DevState>): void {
  state = { ...state, ...changes };
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  listeners.forEach((listener) => listener());
}

const initialLoad = AsyncStorage.getItem(STORAGE_KEY).then((json) =>
  updateDevState(JSON.parse(json ?? "{}")),
);

export async function getDevState(): Promise<DevState> {
  await initialLoad;
  return state;
}

export function subscribeToDevState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useDevState(): DevState {
  return useSyncExternalStore(subscribeToDevState, () => state);
}
