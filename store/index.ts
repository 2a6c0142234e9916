import { combineReducers, configureStore } from "@reduxjs/toolkit";
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { enableMapSet } from "immer";
import { persistReducer, persistStore } from "redux-persist";
import type { PersistState } from "redux-persist";

import { SETTINGS_KEY } from "@/constants/identifiers";
import { createCatalog } from "@/lib/catalog/catalog";
import type { Catalog } from "@/lib/catalog/catalog";
import type { AppServices } from "@/lib/services/app-services";
import { parseSettings } from "@/lib/settings";
import type { Settings } from "@/types/settings";
import libraryReducer, { type LibraryState } from "./slices/librarySlice";
import practiceOptionsReducer, {
  type PracticeOptionsState,
} from "./slices/practiceOptionsSlice";
import premiumReducer, { type PremiumState } from "./slices/premiumSlice";
import progressReducer, { type ProgressState } from "./slices/progressSlice";
import sessionsReducer, { type SessionsState } from "./slices/sessionsSlice";
import settingsReducer from "./slices/settingsSlice";

export interface RootState {
  catalog: Catalog;
  library: LibraryState;
  practiceOptions: PracticeOptionsState;
  premium: PremiumState;
  progress: ProgressState;
  sessions: SessionsState;
  settings: Settings & { _persist: PersistState };
}

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

enableMapSet();

export function createAppStore(services: AppServices): AppStore {
  const catalog = createCatalog(services.content.index);
  const store = configureStore({
    reducer: combineReducers({
      catalog: () => catalog,
      library: libraryReducer,
      practiceOptions: practiceOptionsReducer,
      premium: premiumReducer,
      progress: progressReducer,
      sessions: sessionsReducer,
      settings: persistReducer<Settings>(
        {
          key: SETTINGS_KEY,
          version: 1,
          storage: services.settingsStorage,
          // On a timeout redux-persist would overwrite the stored record with the defaults.
          timeout: 0,
          migrate: async (stored) =>
            stored && { ...parseSettings(stored), _persist: stored._persist },
        },
        settingsReducer,
      ),
    }),
    // The state holds Maps and the question text, which both development checks would walk.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }),
    devTools: false,
  });
  persistStore(store);
  return store;
}
