// The marker generator imports this module in Node, so it must not import React Native.

/** The whole image is the tap target; the disc inside it is smaller. */
export const MARKER_SIZE_PT = 44;

/** Numbers up to this have their own image. */
export const MAX_EXACT_MARKER_NUMBER = 29;

/** Returns the name of the image that shows `value`; above `MAX_EXACT_MARKER_NUMBER` it reads "30+". */
export function getNumberImageName(value: number): string {
  return `number${Math.min(value, MAX_EXACT_MARKER_NUMBER + 1)}`;
}

const ARCHAEOLOGY_COLORS = { light: "#8A4B2A", dark: "#E3A982" };

/** The MaterialCommunityIcons glyph and the colours of each marker that is not a zone, for legends too. */
export const PLACE_MARKER_STYLES = {
  archaeology: { glyph: "pillar", colors: ARCHAEOLOGY_COLORS },
  shipwreck: { glyph: "sail-boat-sink", colors: ARCHAEOLOGY_COLORS },
  promontoryFort: { glyph: "chess-rook", colors: ARCHAEOLOGY_COLORS },
  ancientForest: { glyph: "forest", colors: ARCHAEOLOGY_COLORS },
  geology: { glyph: "terrain", colors: { light: "#66621F", dark: "#D2CC7A" } },
  industry: { glyph: "factory", colors: { light: "#454F7A", dark: "#AEB8E8" } },
  route: { glyph: "hiking", colors: { light: "#0B5563", dark: "#6CCBD6" } },
  report: { glyph: "binoculars", colors: { light: "#C2452D", dark: "#FFA184" } },
} as const;
