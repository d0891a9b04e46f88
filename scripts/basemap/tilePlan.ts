import {
  doBoundsIntersect,
  getBoundsCenter,
  getPointsBounds,
  isPointInBounds,
} from "@glannau/core/geo/bounds";
import { getShorelinePoints } from "@glannau/core/geo/coast";
import { getPolygonParts, toLatLon } from "@glannau/core/geo/coordinates";
import type { PolygonGeometry } from "@glannau/core/geo/geometry";
import { hasPointWithin } from "@glannau/core/geo/pointIndex";
import { isPointInPolygon } from "@glannau/core/geo/polygons";
import { getViewportBounds, TILE_SIZE_PT, type Viewport } from "@glannau/core/geo/viewport";

import { getShoreBandWidthsPt } from "@/basemap/basemapStyle";
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from "@/services/tileStore";
import {
  doBoxesOverlap,
  getOccupiedBoxes,
  type Label,
  type PlacedLabel,
  placeLabels,
} from "./labels";
import { COVERAGE_BOUNDS } from "./tileSvg";

export interface PlannedTile {
  /** `z/x/y`. */
  path: string;
  viewport: Viewport;
  labels: PlacedLabel[];
  /** Set if the whole tile is one colour. */
  uniformFill?: "land" | "sea";
}

/** Above this zoom, tiles exist only along the Welsh shore and under labels. */
const MAX_COMPLETE_ZOOM = 11;
/** Half the diagonal of a zoom 12 tile, plus the shore bands of zoom 11. */
const DETAIL_RADIUS_M = 5700;
/** Covers the halo, the dot's radius and glyphs that overhang their measured box. */
const LABEL_MARGIN_PT = 6;

function getQuadrants({ zoom, left, top }: Viewport): Viewport[] {
  const size = TILE_SIZE_PT / 2;
  return [0, size].flatMap((offsetX) =>
    [0, size].map((offsetY) => ({
      zoom,
      left: left + offsetX,
      top: top + offsetY,
      width: size,
      height: size,
    })),
  );
}

function getChildTile({ zoom, left, top }: Viewport): Viewport {
  return {
    zoom: zoom + 1,
    left: 2 * left,
    top: 2 * top,
    width: TILE_SIZE_PT,
    height: TILE_SIZE_PT,
  };
}

function isFullyCovered(viewport: Viewport): boolean {
  const { west, south, east, north } = getViewportBounds(viewport);
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  return corners.every((corner) => isPointInBounds(corner, COVERAGE_BOUNDS));
}

/** Returns every tile of the basemap, lowest zoom first. */
export function planTiles(land: PolygonGeometry, labels: Label[]): PlannedTile[] {
  const labelsByZoom = Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) =>
    placeLabels(labels, zoom, land),
  );
  const edgeBounds = getPolygonParts(land)
    .flat()
    .flatMap((ring) =>
      ring.slice(1).map((end, index) => getPointsBounds([ring[index], end].map(toLatLon))),
    );

  function findLabels(viewport: Viewport): PlacedLabel[] {
    return labelsByZoom[viewport.zoom].filter((label) =>
      getOccupiedBoxes(label).some((box) => doBoxesOverlap(box, viewport, LABEL_MARGIN_PT)),
    );
  }

  function hasDetail(viewport: Viewport): boolean {
    const [marginPt] = getShoreBandWidthsPt(viewport.zoom);
    const bounds = getViewportBounds({
      zoom: viewport.zoom,
      left: viewport.left - marginPt,
      top: viewport.top - marginPt,
      width: viewport.width + 2 * marginPt,
      height: viewport.height + 2 * marginPt,
    });
    return (
      findLabels(viewport).length > 0 || edgeBounds.some((edge) => doBoundsIntersect(edge, bounds))
    );
  }

  // A map view enlarges the parent's quadrant in place of a missing tile, which is exact only if
  // that quadrant is one colour.
  function needsChildTile(quadrant: Viewport): boolean {
    const bounds = getViewportBounds(quadrant);
    if (quadrant.zoom < MAX_COMPLETE_ZOOM) return doBoundsIntersect(bounds, COVERAGE_BOUNDS);
    if (quadrant.zoom === MAX_TILE_ZOOM) return false;

    const isNearWales = hasPointWithin(
      getShorelinePoints(),
      getBoundsCenter(bounds),
      DETAIL_RADIUS_M,
    );
    return [quadrant, getChildTile(quadrant)].some((viewport) =>
      isNearWales ? hasDetail(viewport) : findLabels(viewport).length > 0,
    );
  }

  function getUniformFill(viewport: Viewport): PlannedTile["uniformFill"] {
    if (hasDetail(viewport) || !isFullyCovered(viewport)) return undefined;
    return isPointInPolygon(getBoundsCenter(getViewportBounds(viewport)), land) ? "land" : "sea";
  }

  // A breadth-first traversal of the quadtree: the loop also visits the tiles that it appends.
  const tiles: Viewport[] = [
    { zoom: 0, left: 0, top: 0, width: TILE_SIZE_PT, height: TILE_SIZE_PT },
  ];
  for (const tile of tiles)
    tiles.push(...getQuadrants(tile).filter(needsChildTile).map(getChildTile));

  return tiles
    .filter(({ zoom }) => zoom >= MIN_TILE_ZOOM)
    .map((viewport) => ({
      path: `${viewport.zoom}/${viewport.left / TILE_SIZE_PT}/${viewport.top / TILE_SIZE_PT}`,
      viewport,
      labels: findLabels(viewport),
      uniformFill: getUniformFill(viewport),
    }));
}
