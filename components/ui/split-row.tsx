import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

/** Puts its children at the two ends of a line, and wraps them when large text needs it. */
export function SplitRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      {children}
    </View>
  );
}
