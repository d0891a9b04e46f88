import { createLandPath } from "@glannau/core/geo/landPath";
import type { Viewport } from "@glannau/core/geo/viewport";
import { memo, type ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { useTheme } from "@/ui/theme";

import { BASEMAP_COLORS, getShoreBandWidthsPt, SHORELINE_WIDTH_PT } from "../basemapStyle";

const SHORELINE_TOLERANCE_PT = 0.8;
/** Wide strokes are the slow part to draw, and they hide detail of this size. */
const SHORE_BAND_TOLERANCE_PT = 2;

/** Draws land and shore bands. Its props are numbers, so an equal viewport does not redraw it. */
export const LandLayer = memo(function LandLayer(viewport: Viewport): ReactElement {
  const colors = BASEMAP_COLORS[useTheme().scheme];
  const bandWidthsPt = getShoreBandWidthsPt(viewport.zoom);
  const marginPt = bandWidthsPt[0] + SHORE_BAND_TOLERANCE_PT;
  const bandPath = createLandPath(viewport, { marginPt, tolerancePt: SHORE_BAND_TOLERANCE_PT });
  const landPath = createLandPath(viewport, { marginPt, tolerancePt: SHORELINE_TOLERANCE_PT });

  return (
    <G strokeLinejoin="round">
      {colors.shoreBands.map((color, index) => (
        <Path
          key={color}
          d={bandPath}
          fill="none"
          stroke={color}
          strokeWidth={2 * bandWidthsPt[index]}
        />
      ))}
      <Path
        d={landPath}
        fill={colors.land}
        fillRule="evenodd"
        stroke={colors.shoreline}
        strokeWidth={SHORELINE_WIDTH_PT}
      />
    </G>
  );
});
