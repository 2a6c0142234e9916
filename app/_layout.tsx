import "@/global.css";

import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { ErrorBoundary } from "react-error-boundary";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { enableScreens } from "react-native-screens";

import { AppearanceProvider } from "@/components/app/appearance-provider";
import { ConfirmProvider } from "@/components/app/confirm-provider";
import { RenderErrorScreen } from "@/components/app/fault-screens";
import { LaunchGate } from "@/components/app/launch-gate";
import { NavigationTapBlocker } from "@/components/app/navigation-tap-blocker";
import { ToastHost } from "@/components/app/toast-host";

void preventAutoHideAsync();
// Already on for phones. It takes hidden tabs out of the layout and the focus order.
if (Platform.OS === "web") enableScreens();

export const unstable_settings = { anchor: "(tabs)" };

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}

export default function RootLayout(): ReactElement {
  return (
    <KeyboardProvider>
      <AppearanceProvider>
        <ConfirmProvider>
          <View role="main" className="flex-1 bg-background">
            <View className="w-full max-w-column flex-1 self-center">
              <LaunchGate>
                <Stack
                  screenOptions={{ headerShown: false }}
                  screenLayout={renderScreenLayout}
                />
              </LaunchGate>
            </View>
            <NavigationTapBlocker />
            <ToastHost />
          </View>
        </ConfirmProvider>
      </AppearanceProvider>
    </KeyboardProvider>
  );
}
