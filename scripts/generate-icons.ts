/** Draws the app's mark, a shell prompt under the arc of a swing, into assets/images/. */
import sharp from "sharp";

import { PALETTES } from "@/constants/palette";

const { primary, "primary-foreground": foreground } = PALETTES.light;

const MARK = `
  <path d="M190 330 C400 90 800 170 862 560 C740 270 440 190 190 330 Z" fill="${foreground}" opacity="0.55"/>
  <g fill="none" stroke="${foreground}" stroke-width="84" stroke-linecap="round" stroke-linejoin="round">
    <path d="M280 440 L460 595 L280 750"/>
    <path d="M560 750 H750"/>
  </g>`;

interface IconSpec {
  fileName: string;
  size: number;
  markScale: number;
  /** Absent for a transparent background. */
  cornerRadius?: number;
}

const ICONS: IconSpec[] = [
  { fileName: "icon.png", size: 1024, markScale: 0.9, cornerRadius: 0 },
  // Android crops an adaptive icon to its central two thirds.
  { fileName: "adaptive-icon.png", size: 1024, markScale: 0.6 },
  { fileName: "splash-icon.png", size: 512, markScale: 0.9, cornerRadius: 230 },
  { fileName: "favicon.png", size: 64, markScale: 1, cornerRadius: 230 },
];

async function writeIcon({
  fileName,
  size,
  markScale,
  cornerRadius,
}: IconSpec): Promise<void> {
  const background =
    cornerRadius === undefined
      ? ""
      : `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${primary}"/>`;
  const transform = `translate(512 512) scale(${markScale}) translate(-520 -495)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${background}<g transform="${transform}">${MARK}</g></svg>`;
  const image = sharp(Buffer.from(svg)).resize(size);
  // The App Store refuses an icon with an alpha channel.
  await (cornerRadius === 0 ? image.removeAlpha() : image).toFile(
    `assets/images/${fileName}`,
  );
}

void Promise.all(ICONS.map(writeIcon));
