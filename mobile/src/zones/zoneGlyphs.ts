// The marker generator imports this module in Node, so it must not import React Native.
import type { ZoneType } from "@glannau/core/content/zone";

/** The MaterialCommunityIcons glyph of each zone type. That set has no seal. */
export const ZONE_GLYPH_NAMES = {
  seabirdNesting: "bird",
  priorityWildlife: "paw",
  slowMinSpeed: "speedometer-slow",
  harbour: "anchor",
  defence: "flag",
  porpoiseCaution: "dolphin",
} as const satisfies Record<Exclude<ZoneType, "seal">, string>;

/** In a 24 × 24 viewBox. */
export const SEAL_GLYPH_PATH =
  "M2.6 3.2C3 2.6 4.2 2.9 5.4 3.3C8 3.2 9.7 4.9 10 7.4C10.2 9 11 9.8 12.7 10.4C16.2 11.6 18.4 14 18.9 17.2C20.8 17 22.3 17.8 23 19.2C23.2 19.6 22.9 20 22.5 20H17C15.2 20 13.2 19.6 11.3 18.8C11.8 19.3 12.4 19.7 13 20C13.4 20.3 13.3 20.8 12.8 20.8C9.8 20.9 8 19.8 7.3 17.4C6.4 19.2 4.8 20.1 2.4 20C1.9 20 1.8 19.5 2.1 19.2C3.6 18.2 4.5 17 4.8 15.4C3.6 13.4 3.7 11 4.4 8.4C4.6 7.4 4.2 6.6 3.5 5.8C2.7 4.8 2.2 3.9 2.6 3.2ZM5.6 5.2a.6 .6 0 0 0 1.2 0a.6 .6 0 0 0 -1.2 0Z";
