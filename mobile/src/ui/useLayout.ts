import { useWindowDimensions } from "react-native";

import { SCREEN_MARGIN } from "./theme";

const LARGE_TEXT_SCALE = 1.3;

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
