import type { ZoneType } from "@glannau/core/content/zone";

const lightColors = {
  background: "#F8F5EE",
  surface: "#FFFFFF",
  text: "#12262B",
  textSecondary: "#55676B",
  border: "#E4DFD3",
  primary: "#0B5563",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E0EEEE",
  neutralContainer: "#EBEDEB",
  success: "#256B3D",
  successContainer: "#E2F0E5",
  warning: "#8A5200",
  warningContainer: "#F9EBD3",
  error: "#BE2D2D",
  errorContainer: "#FBE9E7",
};

export type ColorRole = keyof typeof lightColors;

export interface Theme {
  scheme: "light" | "dark";
  colors: Record<ColorRole, string>;
  zoneColors: Record<ZoneType, string>;
  /** The `boxShadow` of anything that floats. */
  shadow: string;
}

export const lightTheme: Theme = {
  scheme: "light",
  colors: lightColors,
  zoneColors: {
    seabirdNesting: "#A85A00",
    seal: "#7A4BB0",
    priorityWildlife: "#2B7A45",
    slowMinSpeed: "#1565B8",
    harbour: "#55656E",
    defence: "#BE2D2D",
    porpoiseCaution: "#B8307F",
  },
  shadow: "0 4px 14px rgba(18, 38, 43, 0.16)",
};

export const darkTheme: Theme = {
  scheme: "dark",
  colors: {
    background: "#0A1A1F",
    surface: "#13282F",
    text: "#EAF2F1",
    textSecondary: "#9DB3B6",
    border: "#234048",
    primary: "#6CCBD6",
    onPrimary: "#06242B",
    primaryContainer: "#1A3A43",
    neutralContainer: "#22363C",
    success: "#74CF92",
    successContainer: "#1A3A2E",
    warning: "#F2B04E",
    warningContainer: "#38301F",
    error: "#FF8F85",
    errorContainer: "#3F2A2D",
  },
  zoneColors: {
    seabirdNesting: "#F2B04E",
    seal: "#C3A1F0",
    priorityWildlife: "#74CF92",
    slowMinSpeed: "#7DB9F5",
    harbour: "#AAB9C1",
    defence: "#FF8F85",
    porpoiseCaution: "#F590C8",
  },
  // A blur alone is invisible on the dark sea, so a 1 pt ring outlines the view.
  shadow: "0 0 0 1px #2E5059, 0 4px 14px rgba(0, 0, 0, 0.45)",
};
