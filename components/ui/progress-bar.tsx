import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { usePalette } from "@/hooks/use-palette";

const TRANSITION_MS = 200;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Without a label the bar is decorative, and text beside it gives the figure. */
  label?: string;
  /** Marks a target, from 0 to 1. */
  marker?: number;
}

function convertToPercent(fraction: number): number {
  return Math.min(100, Math.round((fraction || 0) * 100));
}

export function ProgressBar({ fraction, label, marker }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const percent = convertToPercent(fraction);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": percent,
      } as const)
    : { "aria-hidden": true };
  return (
    <View className="h-2 overflow-hidden rounded-full bg-border" {...accessibilityProps}>
      <Animated.View
        style={{
          width: `${percent}%`,
          height: "100%",
          borderRadius: 4,
          backgroundColor: palette.primary,
          transitionProperty: "width",
          transitionDuration: isMotionReduced ? 0 : TRANSITION_MS,
        }}
      />
      {marker !== undefined && (
        <View
          className="absolute h-full w-0.5 bg-foreground"
          style={{ left: `${convertToPercent(marker)}%` }}
        />
      )}
    </View>
  );
}
