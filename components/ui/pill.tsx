import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import type { IconName } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES } from "./tint";
import type { TintTone } from "./tint";

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: TintTone;
}

export function Pill({ label, icon, tone = "primary" }: PillProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${TINT_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
