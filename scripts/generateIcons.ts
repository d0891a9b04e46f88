// Renders the app, adaptive, notification and splash icons from their two SVG sources.
import path from "node:path";

import sharp, { type Sharp } from "sharp";

const ICON_DIRECTORY = "mobile/assets/icons";
const ICON_SIZE_PX = 1024;
const ICON_BLEED_PX = 256;
const NOTIFICATION_SIZE_PX = 96;
/** Keeps the glyph inside the circle that every Android launcher shows. */
const MONOCHROME_MARGIN_PX = 280;

const CIRCLE_MASK = Buffer.from(
  `<svg width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}"><circle cx="50%" cy="50%" r="50%"/></svg>`,
);

function openImage(fileName: string): Sharp {
  return sharp(path.join(ICON_DIRECTORY, fileName));
}

async function saveIcon(fileName: string, image: Sharp): Promise<void> {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ICON_DIRECTORY, fileName));
}

const iconRegion = {
  left: ICON_BLEED_PX,
  top: ICON_BLEED_PX,
  width: ICON_SIZE_PX,
  height: ICON_SIZE_PX,
};
const margin = MONOCHROME_MARGIN_PX;

await saveIcon("icon.png", openImage("icon.svg").extract(iconRegion).removeAlpha());
await saveIcon("adaptive.png", openImage("icon.svg").resize(ICON_SIZE_PX));
await saveIcon(
  "splash.png",
  openImage("icon.png")
    .ensureAlpha()
    .composite([{ input: CIRCLE_MASK, blend: "dest-in" }]),
);
await saveIcon("notification.png", openImage("glyph.svg").resize(NOTIFICATION_SIZE_PX));
await saveIcon(
  "monochrome.png",
  openImage("glyph.svg")
    .resize(ICON_SIZE_PX - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: "transparent",
    }),
);
