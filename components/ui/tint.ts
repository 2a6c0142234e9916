/** The fill behind each accent colour. The keys are palette tokens. */
export const TINT_CLASSES = {
  primary: "bg-primary-tint",
  destructive: "bg-destructive-tint",
  warning: "bg-warning-tint",
  "muted-foreground": "bg-muted",
};

export type TintTone = keyof typeof TINT_CLASSES;
