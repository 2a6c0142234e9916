import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { PressableProps } from "react-native";

/** The base of every control: a 44-point target that shows when it is pressed. */
export function Touchable({ className = "", ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      {...props}
    />
  );
}
