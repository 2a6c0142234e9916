import { use } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Leaves room under a focused field for its error message or first search results.
const KEYBOARD_CLEARANCE = 96;

/** The frame of every screen. It keeps content clear of the status bar and the home bar. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      {children}
    </View>
  );
}

/** Shrinks with the keyboard, so that its footer or the end of its list stays above it. */
export function KeyboardScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function ScreenBody({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-5 px-4 pb-10 pt-2">{children}</View>
    </KeyboardAwareScrollView>
  );
}

export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="gap-2 border-t border-border bg-background px-4 py-2.5">
      {children}
    </View>
  );
}
