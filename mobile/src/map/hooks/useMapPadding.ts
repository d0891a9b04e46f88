import type { EdgePadding } from "@glannau/core/geo/viewport";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsLargeText } from "@/ui/useLayout";

const TOP_CONTROLS_HEIGHT = 66;
const SIDE_PADDING = 20;
/** Shows a typical zone down to its code button in an 844 pt window. */
const ZONE_SHEET_HEIGHT_FRACTION = 0.64;
const LARGE_TEXT_ZONE_SHEET_HEIGHT_FRACTION = 0.8;

/** Returns the fraction of the window's height that a zone's sheet covers. */
export function useZoneSheetHeightFraction(): number {
  return useIsLargeText() ? LARGE_TEXT_ZONE_SHEET_HEIGHT_FRACTION : ZONE_SHEET_HEIGHT_FRACTION;
}

/** Returns the edges of a map, `mapHeight` points tall, that the controls and a zone's sheet cover. */
export function useMapPadding(mapHeight: number, isZoneSheetOpen: boolean): EdgePadding {
  const insets = useSafeAreaInsets();
  const sheetTop = useWindowDimensions().height * (1 - useZoneSheetHeightFraction());
  return {
    top: insets.top + TOP_CONTROLS_HEIGHT,
    right: SIDE_PADDING,
    bottom: isZoneSheetOpen ? mapHeight - sheetTop : 0,
    left: SIDE_PADDING,
  };
}
