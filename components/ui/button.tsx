import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { usePalette } from "@/hooks/use-palette";
import { Icon } from "./icon";
import type { IconName } from "./icon";
import { Text } from "./text";
import type { TextTone } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { fill: "bg-primary", tone: "primary-foreground" },
  secondary: { fill: "bg-primary-tint", tone: "primary" },
  neutral: { fill: "bg-muted", tone: "foreground" },
  plain: { fill: "", tone: "primary" },
  destructive: { fill: "bg-destructive", tone: "primary-foreground" },
} satisfies Record<string, { fill: string; tone: TextTone }>;
const DISABLED_VARIANT = { fill: "bg-muted", tone: "muted-foreground" } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a button that appears under the finger that just pressed another. */
  guardsDoubleTap?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isDisabled,
  isBusy,
  guardsDoubleTap = false,
  className = "",
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const isGuarding = useDoubleTapGuard(guardsDoubleTap);
  const { fill, tone } = isDisabled && !isBusy ? DISABLED_VARIANT : VARIANTS[variant];
  const sizeClasses = isCompact ? "rounded-xl px-3 py-2" : "rounded-2xl px-5 py-3.5";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isGuarding}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 ${sizeClasses} ${fill} ${className}`}
    >
      {isBusy ? (
        <View aria-hidden className="h-6 justify-center">
          <ActivityIndicator color={palette[tone]} />
        </View>
      ) : (
        <>
          {icon && <Icon name={icon} tone={tone} />}
          <Text
            variant={isCompact ? "label" : "strong"}
            tone={tone}
            className="shrink text-center"
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}
