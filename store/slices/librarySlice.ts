import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import { createLibrary } from "@/lib/catalog/library";
import type { Library } from "@/lib/catalog/library";
import type { AppThunk, RootState } from "@/store";

export type LibraryState =
  { status: "loading" | "failed" } | { status: "ready"; library: Library };

const librarySlice = createSlice({
  name: "library",
  initialState: { status: "loading" } as LibraryState,
  reducers: {
    setLibraryState: (_state, action: PayloadAction<LibraryState>) => action.payload,
  },
});

const { setLibraryState } = librarySlice.actions;
export default librarySlice.reducer;

export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { content }) => {
    try {
      const banks = await content.loadBanks();
      dispatch(
        setLibraryState({
          status: "ready",
          library: createLibrary(getState().catalog, banks),
        }),
      );
    } catch {
      dispatch(setLibraryState({ status: "failed" }));
    }
  };
}

export function selectLibrary({ library }: RootState): Library {
  if (library.status !== "ready") {
    throw new Error(
      `The library status is "${library.status}": render inside LibraryGate`,
    );
  }
  return library.library;
}
