import { useEffect } from "react";

import { getMsUntilMidnight } from "@/lib/study/calendar";
import { refreshToday } from "@/store/slices/progressSlice";
import { useAppDispatch } from "./redux";
import { useForegroundDispatch } from "./use-foreground-dispatch";
import { useServices } from "./use-services";

// A single timer set for midnight would miss a change of clock or time zone.
const MAX_CHECK_INTERVAL_MS = 30_000;

export function useDayRollover(): void {
  const dispatch = useAppDispatch();
  const { environment } = useServices();

  useForegroundDispatch(refreshToday);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function checkDay(): void {
      dispatch(refreshToday());
      timer = setTimeout(
        checkDay,
        Math.min(MAX_CHECK_INTERVAL_MS, getMsUntilMidnight(environment.getTime())),
      );
    }
    checkDay();
    return () => clearTimeout(timer);
  }, [dispatch, environment]);
}
