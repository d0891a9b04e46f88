import { clampNumber, interpolateNumber } from "./math";

/** Channels run from 0 to 255. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** Returns the colour at `fraction`, which is clamped to the range 0 to 1. */
export type Gradient = (fraction: number) => Color;

export function parseColor(hexColor: string): Color {
  const [red, green, blue] = Buffer.from(hexColor.slice(1), "hex");
  return { red, green, blue };
}

export function mixColors(from: Color, to: Color, fraction: number): Color {
  if (fraction <= 0) return from;
  return {
    red: interpolateNumber(from.red, to.red, fraction),
    green: interpolateNumber(from.green, to.green, fraction),
    blue: interpolateNumber(from.blue, to.blue, fraction),
  };
}

export function createGradient(...hexColors: string[]): Gradient {
  const stops = hexColors.map(parseColor);
  return (fraction) => {
    const position = clampNumber(fraction) * (stops.length - 1);
    const index = Math.min(Math.floor(position), stops.length - 2);
    return mixColors(stops[index], stops[index + 1], position - index);
  };
}

const HAZE = parseColor("#AFC5CB");
const HAZE_DISTANCE_M = 3300;
const MAX_HAZE_FRACTION = 0.94;

export function applyHaze(color: Color, distanceM: number): Color {
  return mixColors(color, HAZE, MAX_HAZE_FRACTION * (1 - Math.exp(-distanceM / HAZE_DISTANCE_M)));
}
