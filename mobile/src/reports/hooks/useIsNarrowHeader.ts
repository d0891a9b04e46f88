import { useWindowDimensions } from "react-native";

/** The window width that the Welsh headers need for one line, at 100% text size. */
const MIN_FULL_HEADER_WIDTH = 350;

/** Returns true if a header's title and its trailing item may not fit on one line at full size. */
export function useIsNarrowHeader(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_FULL_HEADER_WIDTH * fontScale;
}
