import { useLayoutEffect } from "react";
import { useNavigation } from "expo-router";

import type { HardwareKeyHandlers } from "./use-hardware-keys";

export function useHardwareKeys({ onEnter, onDigit }: HardwareKeyHandlers): void {
  const navigation = useNavigation();

  // A layout effect, so that a key pressed right after a redraw gets the new handlers.
  useLayoutEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const target = event.target as HTMLElement;
      const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
      if (!navigation.isFocused() || event.repeat || event.isComposing || hasModifier)
        return;
      if (target.closest("input, [aria-modal]")) return;

      if (event.key === "Enter" && onEnter && !target.closest("button, a")) {
        // Otherwise the focused option would be pressed as well.
        event.stopPropagation();
        event.preventDefault();
        onEnter();
      } else if (/^[1-9]$/.test(event.key) && onDigit) {
        // Enter must then submit, not press a button that was clicked earlier.
        target.blur();
        onDigit(Number(event.key));
      }
    }

    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, [navigation, onEnter, onDigit]);
}
