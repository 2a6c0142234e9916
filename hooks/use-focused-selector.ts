import { useIsFocused } from "@react-navigation/native";

import type { RootState } from "@/store";
import { useAppSelector } from "./redux";

/** Holds its last value while the screen is covered, so an answer redraws no hidden tab. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
