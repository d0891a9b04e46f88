import { useWindowDimensions } from "react-native";

import { SCREEN_MARGIN } from "./theme";

const LARGE_TEXT_SCALE = 1.3;
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Returns true on the smallest phones, where a single-line label needs a smaller font. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}

/** Returns true if the system text size is so large that side-by-side text should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}

/** Returns how many columns of `minColumnWidth` points, at 100% text size, fit between the screen margins. */
export function useColumnCount(minColumnWidth: number, maxColumnCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor((width - 2 * SCREEN_MARGIN) / (minColumnWidth * fontScale));
  return Math.max(1, Math.min(fittingCount, maxColumnCount));
}
