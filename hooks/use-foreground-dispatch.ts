import { useEffect } from "react";
import { AppState } from "react-native";

import type { AppThunk } from "@/store";
import { useAppDispatch } from "./redux";

/** Dispatches on mount and on each return to the foreground. */
export function useForegroundDispatch(createThunk: () => AppThunk<unknown>): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(createThunk());
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") dispatch(createThunk());
    });
    return () => subscription.remove();
  }, [createThunk, dispatch]);
}
