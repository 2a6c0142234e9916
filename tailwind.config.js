const path = require("node:path");

const { MONO_FONT_FAMILY } = require("./constants/fonts");
const { COLUMN_WIDTH } = require("./constants/layout");
const { PALETTES } = require("./constants/palette");

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 9, 10, 11, 12, 14, 16, 20, 24, 96,
];

function mapPalette(palette, mapEntry) {
  return Object.fromEntries(Object.entries(palette).map(mapEntry));
}

function getCssVariables(palette) {
  return mapPalette(palette, ([token, color]) => [`--${token}`, color]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["app", "components"].map((directory) =>
    path.join(__dirname, directory, "**/*.{ts,tsx}"),
  ),
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // Spacing is in pixels and type in rem, so that larger text does not enlarge the gaps.
    spacing: {
      px: "1px",
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    },
    colors: mapPalette(PALETTES.light, ([token]) => [token, `var(--${token})`]),
    extend: {
      fontFamily: { mono: [MONO_FONT_FAMILY] },
      fontSize: {
        hero: ["2.375rem", "2.875rem"],
        "tab-title": ["28px", "36px"],
        question: ["1rem", "1.5rem"],
        // No line height: it pushes the text of an iOS field off centre.
        input: "1rem",
        option: ["0.9375rem", "1.4375rem"],
        body: ["0.875rem", "1.3125rem"],
        label: ["0.8125rem", "1.1875rem"],
        caption: ["0.75rem", "1.125rem"],
      },
      borderRadius: { lg: "8px", xl: "12px", "2xl": "16px", "3xl": "24px" },
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      minWidth: { table: "17.5rem" },
      flexBasis: { tile: "5.5rem" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": getCssVariables(PALETTES.light),
        ".dark:root": getCssVariables(PALETTES.dark),
      }),
  ],
};
