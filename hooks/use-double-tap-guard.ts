import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 250;

/** True just after mount, when a press is the second half of a double tap on what was here. */
export function useDoubleTapGuard(isEnabled: boolean): boolean {
  const [isGuarding, setIsGuarding] = useState(isEnabled);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  return isGuarding;
}
