import sharp from "sharp";

import type { BasemapColors } from "@/basemap/basemapStyle";

type Rgb = number[];

const CHANNEL_COUNT = 3;

function parseColor(hexColor: string): Rgb {
  return [...Buffer.from(hexColor.slice(1), "hex")];
}

function mixColors(from: string, to: string, fraction: number): Rgb {
  const target = parseColor(to);
  return parseColor(from).map((value, channel) =>
    Math.round(value + (target[channel] - value) * fraction),
  );
}

/** Returns 16 colours: the nine of the style, and seven blends for anti-aliased edges. */
function createPalette(colors: BasemapColors): Rgb[] {
  const { sea, shoreBands, land, shoreline, placeLabel, waterLabel, noData } = colors;
  return [
    ...[sea, ...shoreBands, land, shoreline, placeLabel, waterLabel, noData].map(parseColor),
    mixColors(land, shoreline, 0.3),
    mixColors(shoreBands[2], shoreline, 0.6),
    ...[0.3, 0.55, 0.8].map((fraction) => mixColors(land, placeLabel, fraction)),
    ...[0.3, 0.7].map((fraction) => mixColors(sea, waterLabel, fraction)),
  ];
}

function findNearestColor(palette: Rgb[], color: Rgb): Rgb {
  const distances = palette.map((entry) =>
    Math.hypot(...entry.map((value, channel) => value - color[channel])),
  );
  return palette[distances.indexOf(Math.min(...distances))];
}

/**
 * Returns a function that renders SVG to a 16-colour PNG. Every tile shares one palette: quantising
 * each alone shifts flat colours, which shows as seams.
 */
export function createTileEncoder(colors: BasemapColors): (svg: string) => Promise<Buffer> {
  const palette = createPalette(colors);
  const nearestByColor = new Map<number, number>();

  function snapToPalette(pixels: Buffer): void {
    for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
      const color = pixels.readUIntBE(offset, CHANNEL_COUNT);
      let nearest = nearestByColor.get(color);
      if (nearest === undefined) {
        const entry = findNearestColor(palette, [
          ...pixels.subarray(offset, offset + CHANNEL_COUNT),
        ]);
        nearest = Buffer.from(entry).readUIntBE(0, CHANNEL_COUNT);
        nearestByColor.set(color, nearest);
      }
      if (nearest !== color) pixels.writeUIntBE(nearest, offset, CHANNEL_COUNT);
    }
  }

  return async (svg) => {
    const { data, info } = await sharp(Buffer.from(svg))
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    snapToPalette(data);
    return sharp(data, { raw: info })
      .png({ colours: palette.length, dither: 0, effort: 4, compressionLevel: 9 })
      .toBuffer();
  };
}
