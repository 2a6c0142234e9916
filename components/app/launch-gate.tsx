import { useEffect } from "react";
import type { PropsWithChildren, ReactNode } from "react";
import { RobotoMono_400Regular } from "@expo-google-fonts/roboto-mono/400Regular";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";

import { LoadingView } from "@/components/ui/state-view";
import { MONO_FONT_FAMILY } from "@/constants/fonts";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useDayRollover } from "@/hooks/use-day-rollover";
import { useEntitlementSync } from "@/hooks/use-entitlement-sync";
import { loadLibrary } from "@/store/slices/librarySlice";
import { updateSettings } from "@/store/slices/settingsSlice";
import { LoadFailureScreen } from "./fault-screens";

/** The work that Home does not wait for. */
function BackgroundTasks(): null {
  const dispatch = useAppDispatch();
  const contentVersion = useAppSelector((state) => state.catalog.contentVersion);
  useDayRollover();
  useEntitlementSync();
  useEffect(() => {
    void dispatch(loadLibrary());
    dispatch(updateSettings({ lastContentVersion: contentVersion }));
  }, [dispatch, contentVersion]);
  return null;
}

/** Holds the splash screen for local reads only: fonts, Settings and the progress snapshot. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    [MONO_FONT_FAMILY]: RobotoMono_400Regular,
    ...Ionicons.font,
  });
  const areSettingsLoaded = useAppSelector((state) => state.settings._persist.rehydrated);
  const status = useAppSelector((state) => state.progress.status);
  const isLoading =
    status === "loading" || !areSettingsLoaded || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <LoadingView />;
  if (status !== "ready") return <LoadFailureScreen failure={status} />;
  return (
    <>
      {children}
      <BackgroundTasks />
    </>
  );
}
