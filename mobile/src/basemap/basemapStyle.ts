// The tile generator imports this module in Node, so it must not import React Native.

export interface BasemapColors {
  sea: string;
  /** From the outermost band to the one at the shore. */
  shoreBands: [string, string, string];
  land: string;
  shoreline: string;
  placeLabel: string;
  waterLabel: string;
  /** The grey of everywhere that the land data does not cover. */
  noData: string;
}

export const BASEMAP_COLORS: Record<"light" | "dark", BasemapColors> = {
  light: {
    sea: "#BFDDE2",
    shoreBands: ["#C8E3E6", "#D2E9EA", "#DEF0EF"],
    land: "#F4EEDD",
    shoreline: "#7C9A98",
    placeLabel: "#2B3D41",
    waterLabel: "#2F626D",
    noData: "#D9DCDC",
  },
  dark: {
    sea: "#0A1D24",
    shoreBands: ["#0C242C", "#0F2B34", "#13343E"],
    land: "#27352F",
    shoreline: "#5B7B7A",
    placeLabel: "#DCE7E4",
    waterLabel: "#7FAFB8",
    noData: "#24292B",
  },
};

export const SHORELINE_WIDTH_PT = 0.9;

const SHORE_BAND_WIDTHS_PT = [28, 15, 6];
const FULL_BAND_ZOOM = 12;

/** Returns how far each shore band reaches out to sea. Bands narrow as the map zooms out. */
export function getShoreBandWidthsPt(zoom: number): number[] {
  const scale = Math.min(1, zoom / FULL_BAND_ZOOM) ** 1.5;
  return SHORE_BAND_WIDTHS_PT.map((widthPt) => widthPt * scale);
}
