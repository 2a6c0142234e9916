import { Children, Fragment, isValidElement } from "react";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { PressableProps } from "react-native";

import { Icon, IconTile } from "./icon";
import type { IconName } from "./icon";
import { Caption, Text } from "./text";
import type { TintTone } from "./tint";
import { Touchable } from "./touchable";

/** Rows that share one card, with inset dividers. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-card">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="ml-4 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export interface ListRowProps extends Pick<
  PressableProps,
  "role" | "aria-checked" | "aria-expanded" | "disabled"
> {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: TintTone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  ...pressableProps
}: ListRowProps): ReactElement {
  const rowClasses = "flex-row items-center gap-3 px-4 py-3.5";
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="row" tone={tone === "destructive" ? tone : "foreground"}>
          {title}
        </Text>
        {caption !== undefined && <Caption>{caption}</Caption>}
        {children}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-forward" size={16} tone="muted-foreground" />)}
    </>
  );
  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={rowClasses} {...pressableProps}>
      {content}
    </Touchable>
  );
}

export function CheckboxRow({
  isChecked,
  ...props
}: ListRowProps & { isChecked: boolean }): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={24}
          tone={isChecked ? "primary" : "outline"}
        />
      }
      trailing={false}
      {...props}
    />
  );
}

export function ExpandChevron({ isExpanded }: { isExpanded: boolean }): ReactElement {
  return (
    <Icon
      name={isExpanded ? "chevron-up" : "chevron-down"}
      size={16}
      tone="muted-foreground"
    />
  );
}
