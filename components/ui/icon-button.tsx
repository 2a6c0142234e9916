import type { ReactElement } from "react";

import { Icon } from "./icon";
import type { IconName } from "./icon";
import { TINT_CLASSES } from "./tint";
import type { TintTone } from "./tint";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Makes the button a toggle. */
  isChecked?: boolean;
  checkedTone?: TintTone;
}

export function IconButton({
  icon,
  label,
  onPress,
  isChecked,
  checkedTone = "primary",
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${isChecked ? TINT_CLASSES[checkedTone] : "bg-muted"}`}
    >
      <Icon name={icon} size={21} tone={isChecked ? checkedTone : "foreground"} />
    </Touchable>
  );
}
