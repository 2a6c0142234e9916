import { PALETTES } from "@/constants/palette";

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ["background", "card", "muted"];
const TINTS = ["primary-tint", "destructive-tint", "warning-tint"];
const TEXT_BACKGROUNDS = {
  foreground: [...SURFACES, ...TINTS],
  "muted-foreground": [...SURFACES, ...TINTS],
  primary: [...SURFACES, "primary-tint"],
  destructive: [...SURFACES, "destructive-tint"],
  warning: [...SURFACES, "warning-tint"],
  "primary-foreground": ["primary", "destructive"],
  "terminal-foreground": ["terminal"],
  "terminal-muted": ["terminal"],
  "terminal-prompt": ["terminal"],
};
const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(Object.entries(PALETTES))(
  "the %s palette meets WCAG AA",
  (_name, palette) => {
    test.each(TEXT_PAIRS)("for %s text on %s", (text, background) => {
      expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
    });

    test.each(SURFACES)("for control outlines on %s", (surface) => {
      expect(getContrast(palette.outline, palette[surface])).toBeGreaterThanOrEqual(3);
    });
  },
);
