import { createRequire } from "node:module";

import { ZONE_TYPES } from "@glannau/core/content/zone";

import {
  getNumberImageName,
  MARKER_SIZE_PT,
  MAX_EXACT_MARKER_NUMBER,
  PLACE_MARKER_STYLES,
} from "@/basemap/markerStyle";
import type { Theme } from "@/ui/themeColors";
import { SEAL_GLYPH_PATH, ZONE_GLYPH_NAMES } from "@/zones/zoneGlyphs";
import { createTextElement, type Font, FONTS } from "./fonts";

const require = createRequire(new URL("../../mobile/", import.meta.url));
const ICON_DIRECTORY = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const CODE_POINTS = require(`${ICON_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`) as Record<
  string,
  number
>;

export const ICON_FONT: Font = {
  filePath: require.resolve(`${ICON_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`),
  family: "Material Design Icons",
  weight: 400,
  style: "normal",
};

const DISC_RADIUS_PT = 15;
const GLYPH_SIZE_PT = 17;
const NUMBER_SIZE_PT = 13;

// Every element below is centred on the origin.

const SEAL_GLYPH = `<path d="${SEAL_GLYPH_PATH}" transform="scale(0.85) translate(-12 -12)"/>`;

function createGlyph(glyphName: string): string {
  const character = String.fromCodePoint(CODE_POINTS[glyphName]);
  // The font's baseline is an eighth of its height from the bottom.
  return createTextElement(character, ICON_FONT, GLYPH_SIZE_PT, 0, (GLYPH_SIZE_PT * 3) / 8);
}

function createNumber(value: number): string {
  if (value > MAX_EXACT_MARKER_NUMBER) return createTextElement(`${value}+`, FONTS.bold, 11, 0, 4);
  return createTextElement(String(value), FONTS.bold, NUMBER_SIZE_PT, 0, 4.6);
}

/** Returns the SVG body of every marker in `theme`, by image name. */
function createMarkerBodies({ scheme, colors, zoneColors }: Theme): Record<string, string> {
  const outline = `stroke="${colors.surface}" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"`;
  const createDisc = (color: string, content: string): string =>
    `<circle r="${DISC_RADIUS_PT}" fill="${color}" ${outline}/><g fill="${colors.onPrimary}">${content}</g>`;
  const createHalo = (color: string, shape: string): string =>
    `<g fill="${color}"><circle r="20" opacity="0.22"/><${shape} ${outline}/></g>`;

  const placeBodies = Object.entries(PLACE_MARKER_STYLES).map(
    ([name, style]) => [name, createDisc(style.colors[scheme], createGlyph(style.glyph))] as const,
  );
  const numberBodies = Array.from(
    { length: MAX_EXACT_MARKER_NUMBER + 1 },
    (_, index) =>
      [getNumberImageName(index + 1), createDisc(colors.primary, createNumber(index + 1))] as const,
  );
  const zoneBodies = ZONE_TYPES.map((type) => {
    const glyph = type === "seal" ? SEAL_GLYPH : createGlyph(ZONE_GLYPH_NAMES[type]);
    return [type, createDisc(zoneColors[type], glyph)] as const;
  });

  return {
    pin: createHalo(colors.error, 'circle r="8"'),
    position: createHalo(colors.primary, 'circle r="7"'),
    heading: createHalo(colors.primary, 'path d="M0 -13L10 10L0 5L-10 10Z"'),
    ...Object.fromEntries([...zoneBodies, ...placeBodies, ...numberBodies]),
  };
}

export function createMarkerSvgs(theme: Theme): { name: string; svg: string }[] {
  const origin = -MARKER_SIZE_PT / 2;
  return Object.entries(createMarkerBodies(theme)).map(([name, body]) => ({
    name,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${MARKER_SIZE_PT} ${MARKER_SIZE_PT}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
        <feDropShadow dx="0" dy="1" stdDeviation="1.3" flood-opacity="0.3"/>
      </filter>
      ${body}
    </svg>`,
  }));
}
