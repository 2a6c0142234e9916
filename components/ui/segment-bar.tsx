import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";

interface SegmentBarProps {
  segments: { color: ColorToken; count: number }[];
}

/** A decorative bar of shares; text beside it gives the counts. */
export function SegmentBar({ segments }: SegmentBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="my-1 h-1.5 flex-row gap-px overflow-hidden rounded-full">
      {segments
        .filter(({ count }) => count > 0)
        .map(({ color, count }) => (
          <View key={color} style={{ flex: count, backgroundColor: palette[color] }} />
        ))}
    </View>
  );
}
