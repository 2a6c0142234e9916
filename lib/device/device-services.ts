import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getNetworkStateAsync } from "expo-network";

import { contentBundle } from "@/assets/content/bundle";
import type { AppServices } from "@/lib/services/app-services";
import type { StoreBillingModule } from "@/modules/store-billing";
import { backupFiles } from "./backup-files";
import { openDatabase } from "./open-database";
import { createSqliteProgressStore } from "./sqlite/sqlite-progress-store";
import { createStoreBilling } from "./store-billing";

async function isOnline(): Promise<boolean> {
  const { isInternetReachable } = await getNetworkStateAsync();
  return isInternetReachable === true;
}

export function createDeviceServices(store: StoreBillingModule | null): AppServices {
  return {
    content: contentBundle,
    progressStore: createSqliteProgressStore(openDatabase),
    settingsStorage: AsyncStorage,
    billing: createStoreBilling(store, isOnline),
    backupFiles,
    environment: {
      getTime: () => Date.now(),
      createId: randomUUID,
      getRandom: Math.random,
    },
  };
}
