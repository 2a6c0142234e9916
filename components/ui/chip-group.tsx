import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import type { IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface ChipOption<Value> {
  value: Value;
  label: string;
  accessibleLabel?: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  selected: Value;
  onSelect(value: Value): void;
}

export function ChipGroup<Value>({
  label,
  options,
  selected,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === selected;
        const tone = isSelected ? "primary-foreground" : "foreground";
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibleLabel}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-2 ${
              isSelected ? "border-primary bg-primary" : "border-border bg-card"
            }`}
          >
            {option.icon && <Icon name={option.icon} size={14} tone={tone} />}
            <Text variant="label" tone={tone} className="shrink">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
