import { createContext, use } from "react";

import { PALETTES } from "@/constants/palette";
import type { Palette } from "@/constants/palette";

export const PaletteContext = createContext<Palette>(PALETTES.light);

/** For props that take a colour and no class name. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
