import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import { parseSettings } from "@/lib/settings";
import type { Settings } from "@/types/settings";

const settingsSlice = createSlice({
  name: "settings",
  initialState: parseSettings(),
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
export default settingsSlice.reducer;
