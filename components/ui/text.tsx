import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";

const VARIANT_CLASSES = {
  hero: "text-hero font-bold",
  tabTitle: "text-tab-title font-bold",
  title: "text-2xl font-bold",
  cardTitle: "text-lg font-bold",
  strong: "text-base font-bold",
  row: "text-base font-medium",
  question: "text-question",
  option: "text-option",
  body: "text-body",
  label: "text-label font-bold",
  caption: "text-caption",
  section: "text-caption font-semibold uppercase tracking-wider",
  code: "font-mono text-option",
  listing: "font-mono text-label",
};

const TONE_CLASSES = {
  foreground: "text-foreground",
  "muted-foreground": "text-muted-foreground",
  primary: "text-primary",
  "primary-foreground": "text-primary-foreground",
  destructive: "text-destructive",
  warning: "text-warning",
  "terminal-foreground": "text-terminal-foreground",
  "terminal-prompt": "text-terminal-prompt",
};

export type TextTone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
  headingLevel?: 1 | 2;
}

export function Text({
  variant = "body",
  tone = "foreground",
  headingLevel,
  className = "",
  ...props
}: TextProps): ReactElement {
  const headingProps =
    headingLevel && ({ role: "heading", "aria-level": headingLevel } as const);
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...headingProps}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" tone="muted-foreground" {...props} />;
}
