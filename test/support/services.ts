import { createStoreBilling } from "@/lib/device/store-billing";
import { createContentBundle } from "./bank";
import { createEnvironment } from "./environment";
import { createMemoryProgressStore } from "./memory-progress-store";

export function createSettingsStorage(initialText = null) {
  let text = initialText;
  return {
    getItem: async () => text,
    async setItem(_key, value) {
      text = value;
    },
  };
}

export function createServices(overrides = {}) {
  return {
    content: createContentBundle(),
    progressStore: createMemoryProgressStore(),
    settingsStorage: createSettingsStorage(),
    billing: createStoreBilling(null, async () => true),
    environment: createEnvironment(),
    ...overrides,
  };
}
