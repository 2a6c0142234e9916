import { useEffect, useRef } from "react";
import { AppState } from "react-native";

/** Returns a reader of the milliseconds since mount, without time in the background. */
export function useStopwatch(initialMs = 0): () => number {
  const accumulatedMs = useRef(initialMs);
  const runningSince = useRef<number | null>(null);

  useEffect(() => {
    function setRunning(isRunning: boolean): void {
      const now = performance.now();
      accumulatedMs.current += now - (runningSince.current ?? now);
      runningSince.current = isRunning ? now : null;
    }
    setRunning(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (status) =>
      setRunning(status === "active"),
    );
    return () => subscription.remove();
  }, []);

  return () => {
    const now = performance.now();
    return Math.round(accumulatedMs.current + now - (runningSince.current ?? now));
  };
}
