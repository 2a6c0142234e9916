/** The only place that names a colour. Tailwind's tokens are generated from it. */
const LIGHT = {
  background: "#FFFFFF",
  card: "#FFFFFF",
  foreground: "#1C1917",
  muted: "#F5F5F4",
  "muted-foreground": "#57534E",
  border: "#E5E5E5",
  outline: "#8A837E",
  primary: "#0E7A43",
  "primary-foreground": "#FFFFFF",
  "primary-tint": "#E7F2EC",
  "primary-soft": "#74BC93",
  destructive: "#B91C1C",
  "destructive-tint": "#FCEDED",
  warning: "#92400E",
  "warning-tint": "#FDF3DF",
  terminal: "#0F1F17",
  "terminal-foreground": "#FAFAF9",
  "terminal-muted": "#A8B5AD",
  "terminal-prompt": "#4ADE80",
  "code-tint": "#1C19170F",
  scrim: "#00000073",
};

export type ColorToken = keyof typeof LIGHT;
export type Palette = Record<ColorToken, string>;

const DARK: Palette = {
  background: "#1C1917",
  card: "#292524",
  foreground: "#FAFAF9",
  muted: "#35302E",
  "muted-foreground": "#B5AFAB",
  border: "#403B39",
  outline: "#8A837E",
  primary: "#22C55E",
  "primary-foreground": "#1C1917",
  "primary-tint": "#1D3824",
  "primary-soft": "#1F7A42",
  destructive: "#F87171",
  "destructive-tint": "#3D2422",
  warning: "#FBBF24",
  "warning-tint": "#3B3019",
  terminal: "#0C0A09",
  "terminal-foreground": "#FAFAF9",
  "terminal-muted": "#A8B5AD",
  "terminal-prompt": "#4ADE80",
  "code-tint": "#FFFFFF12",
  scrim: "#000000A6",
};

export const PALETTES = { light: LIGHT, dark: DARK };
