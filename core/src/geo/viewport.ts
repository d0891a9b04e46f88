import type { Bounds, LatLon } from "./geometry";
import { type PlanePoint, projectToMercator, unprojectFromMercator } from "./mercator";

/** The width of the world at zoom 0, and of one map tile, in points. */
export const TILE_SIZE_PT = 256;

export interface Size {
  width: number;
  height: number;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** A rectangle on the Web Mercator world at `zoom`. All lengths are in points. */
export interface Viewport extends Size {
  zoom: number;
  left: number;
  top: number;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE_PT * 2 ** zoom;
}

/** Returns the viewport that has `center` in the middle of the area inside `padding`. */
export function centerViewport(
  center: LatLon,
  zoom: number,
  size: Size,
  padding: EdgePadding,
): Viewport {
  const { x, y } = projectToMercator(center);
  return {
    zoom,
    width: size.width,
    height: size.height,
    left: x * getWorldSize(zoom) - (size.width + padding.left - padding.right) / 2,
    top: y * getWorldSize(zoom) - (size.height + padding.top - padding.bottom) / 2,
  };
}

/** Padding never shrinks the fitted area below this fraction of the viewport. */
const MIN_FITTED_FRACTION = 0.2;

/** Returns the closest viewport, up to `maxZoom`, that shows all of `bounds` inside `padding`. */
export function fitViewport(
  bounds: Bounds,
  size: Size,
  padding: EdgePadding,
  maxZoom: number,
): Viewport {
  const min = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const max = projectToMercator({ lat: bounds.south, lon: bounds.east });
  const width = Math.max(
    size.width - padding.left - padding.right,
    size.width * MIN_FITTED_FRACTION,
  );
  const height = Math.max(
    size.height - padding.top - padding.bottom,
    size.height * MIN_FITTED_FRACTION,
  );
  const worldSize = Math.min(width / (max.x - min.x), height / (max.y - min.y));
  const center = unprojectFromMercator({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  return centerViewport(
    center,
    Math.min(Math.log2(worldSize / TILE_SIZE_PT), maxZoom),
    size,
    padding,
  );
}

/** Returns the position of `point` relative to the top left corner of `viewport`. */
export function projectToViewport(point: LatLon, { zoom, left, top }: Viewport): PlanePoint {
  const { x, y } = projectToMercator(point);
  return { x: x * getWorldSize(zoom) - left, y: y * getWorldSize(zoom) - top };
}

export function getViewportBounds({ zoom, left, top, width, height }: Viewport): Bounds {
  const worldSize = getWorldSize(zoom);
  const northWest = unprojectFromMercator({ x: left / worldSize, y: top / worldSize });
  const southEast = unprojectFromMercator({
    x: (left + width) / worldSize,
    y: (top + height) / worldSize,
  });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}
