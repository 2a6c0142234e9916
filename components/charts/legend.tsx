import type { ReactElement } from "react";
import { View } from "react-native";

import { Caption } from "@/components/ui/text";
import type { ColorToken } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";

export interface LegendEntry {
  label: string;
  color: ColorToken;
  isDashed?: boolean;
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {entries.map(({ label, color, isDashed }) => {
        const fill = { backgroundColor: palette[color] };
        return (
          <View key={label} className="max-w-full flex-row items-center gap-1.5">
            {isDashed ? (
              <View className="flex-row gap-0.5">
                <View className="h-0.5 w-1.5" style={fill} />
                <View className="h-0.5 w-1.5" style={fill} />
              </View>
            ) : (
              <View className="h-2.5 w-2.5 rounded-full" style={fill} />
            )}
            <Caption className="shrink">{label}</Caption>
          </View>
        );
      })}
    </View>
  );
}
