import type { Bounds } from "@glannau/core/geo/geometry";
import { createLandPath } from "@glannau/core/geo/landPath";
import { projectToViewport, TILE_SIZE_PT, type Viewport } from "@glannau/core/geo/viewport";

import {
  type BasemapColors,
  getShoreBandWidthsPt,
  SHORELINE_WIDTH_PT,
} from "@/basemap/basemapStyle";
import { TILE_SIZE_PX } from "@/services/tileStore";
import { createTextElement } from "./fonts";
import { LINE_HEIGHT_PT, type PlacedLabel } from "./labels";

/** Inside the land data, and enough to fill a tall phone that shows the whole Welsh coast. */
export const COVERAGE_BOUNDS: Bounds = { west: -7.55, south: 49.9, east: -0.85, north: 54.6 };

const BASELINE_OFFSET_PT = 10.5;
const HALO_WIDTH_PT = 2.5;
const DOT_RADIUS_PT = 2;
const TOLERANCE_PT = 0.4;

function createLabelElement(
  { label, box, dot }: PlacedLabel,
  tile: Viewport,
  colors: BasemapColors,
): string {
  const centerX = box.left + box.width / 2 - tile.left;
  const firstBaselineY = box.top + BASELINE_OFFSET_PT - tile.top;
  const text = label.lines
    .map(({ text, font, sizePt }, index) =>
      createTextElement(text, font, sizePt, centerX, firstBaselineY + index * LINE_HEIGHT_PT),
    )
    .join("");
  if (label.locality.kind === "water") return `<g fill="${colors.waterLabel}">${text}</g>`;

  const circle = dot
    ? `<circle cx="${dot.x - tile.left}" cy="${dot.y - tile.top}" r="${DOT_RADIUS_PT}"/>`
    : "";
  return `<g fill="${colors.placeLabel}" stroke="${colors.land}" stroke-width="${HALO_WIDTH_PT}" paint-order="stroke">${circle}${text}</g>`;
}

function createNoDataElement(tile: Viewport, colors: BasemapColors): string {
  const min = projectToViewport({ lat: COVERAGE_BOUNDS.north, lon: COVERAGE_BOUNDS.west }, tile);
  const max = projectToViewport({ lat: COVERAGE_BOUNDS.south, lon: COVERAGE_BOUNDS.east }, tile);
  const [left, top, right, bottom] = [min.x, min.y, max.x, max.y].map((value) =>
    Math.min(Math.max(Math.round(value), 0), TILE_SIZE_PT),
  );
  const pathData = `M0 0H${TILE_SIZE_PT}V${TILE_SIZE_PT}H0Z M${left} ${top}H${right}V${bottom}H${left}Z`;
  return `<path d="${pathData}" fill="${colors.noData}"/>`;
}

export function createTileSvg(
  tile: Viewport,
  labels: PlacedLabel[],
  colors: BasemapColors,
): string {
  const bandWidthsPt = getShoreBandWidthsPt(tile.zoom);
  const landPath = createLandPath(tile, {
    marginPt: bandWidthsPt[0] + 2,
    tolerancePt: TOLERANCE_PT,
  });
  const bands = bandWidthsPt.map(
    (widthPt, index) =>
      `<use href="#land" fill="none" stroke="${colors.shoreBands[index]}" stroke-width="${2 * widthPt}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}"
      viewBox="0 0 ${TILE_SIZE_PT} ${TILE_SIZE_PT}" fill-rule="evenodd" stroke-linejoin="round">
    <defs><path id="land" d="${landPath}"/></defs>
    <rect width="100%" height="100%" fill="${colors.sea}"/>
    ${bands.join("")}
    <use href="#land" fill="${colors.land}" stroke="${colors.shoreline}" stroke-width="${SHORELINE_WIDTH_PT}"/>
    ${createNoDataElement(tile, colors)}
    ${labels.map((label) => createLabelElement(label, tile, colors)).join("")}
  </svg>`;
}
