import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorToken } from "@/constants/palette";
import { usePalette } from "@/hooks/use-palette";
import { TINT_CLASSES } from "./tint";
import type { TintTone } from "./tint";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}

/** Decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 18, tone = "primary" }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  tone?: TintTone;
  isLarge?: boolean;
}

export function IconTile({
  name,
  tone = "primary",
  isLarge,
}: IconTileProps): ReactElement {
  const sizeClasses = isLarge ? "h-16 w-16 rounded-3xl" : "h-9 w-9 rounded-xl";
  return (
    <View className={`items-center justify-center ${sizeClasses} ${TINT_CLASSES[tone]}`}>
      <Icon name={name} size={isLarge ? 30 : 18} tone={tone} />
    </View>
  );
}
