export const MONO_FONT_FAMILY = "RobotoMono";
