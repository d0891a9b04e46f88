/** Limits text that floats over a map. At a larger scale it would hide the map on a small screen. */
export const MAX_OVERLAY_TEXT_SCALE = 1.4;
