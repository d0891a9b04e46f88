import type { LatLon } from "./geometry";

/** A point on a plane whose y axis points down. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** Projects `point` to Web Mercator, where the world runs from 0 to 1 east and south. */
export function projectToMercator({ lat, lon }: LatLon): PlanePoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectFromMercator({ x, y }: PlanePoint): LatLon {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x - 0.5) * 360,
  };
}
