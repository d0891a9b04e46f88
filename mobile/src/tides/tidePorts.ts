import type { Content } from "@glannau/core/content/content";
import type { Bilingual } from "@glannau/core/content/localizedText";
import type { TidePort } from "@glannau/core/content/tide";
import { findArea } from "@glannau/core/geo/areas";
import { getDistanceM } from "@glannau/core/geo/distance";
import type { LatLon } from "@glannau/core/geo/geometry";

const TIDE_COUNTY = "Pembrokeshire";

/** Returns the ports that the app lists, from south to north. */
export function getListedPorts(ports: readonly TidePort[]): TidePort[] {
  return ports
    .filter(({ county }) => county === TIDE_COUNTY)
    .sort((first, second) => first.lat - second.lat);
}

/** Returns the listed port nearest to `point`, or undefined if `point` is outside Pembrokeshire. */
export function findTidePort(
  { areas, tidePorts }: Pick<Content, "areas" | "tidePorts">,
  point: LatLon,
): TidePort | undefined {
  if (findArea(areas, point)?.nameEn !== TIDE_COUNTY) return undefined;
  return getListedPorts(tidePorts)
    .sort((first, second) => getDistanceM(point, first) - getDistanceM(point, second))
    .at(0);
}

export function getPortNames({ name, nameCy }: TidePort): Bilingual<"name"> {
  return { nameEn: name, nameCy };
}
