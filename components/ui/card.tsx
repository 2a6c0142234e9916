import type { ReactElement } from "react";
import { View } from "react-native";
import type { ViewProps } from "react-native";

export function Card({ className = "", ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`gap-3 rounded-2xl border border-border bg-card p-4 ${className}`}
      {...props}
    />
  );
}

export function HeroCard({ className = "", ...props }: ViewProps): ReactElement {
  return (
    <View className={`gap-4 rounded-3xl bg-primary-tint p-5 ${className}`} {...props} />
  );
}
