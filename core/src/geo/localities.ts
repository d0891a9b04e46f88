import type { Locality } from "../content/locality";
import type { LatLon } from "./geometry";
import { findNearestPoint } from "./pointIndex";

/**
 * Returns the locality that names `point` in "Near …". Seas and bays are skipped, because their
 * position is only where their label sits.
 */
export function findNearestLocality<Item extends Pick<Locality, "lat" | "lon" | "kind">>(
  localities: readonly Item[],
  point: LatLon,
): Item | undefined {
  return findNearestPoint(localities, point, ({ kind }) => kind !== "water");
}
