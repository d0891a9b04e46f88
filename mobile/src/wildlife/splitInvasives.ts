import type { Species } from "@glannau/core/content/species";

interface InvasiveLists {
  recordedSpecies: Species[];
  /** Not recorded in the area, and worth looking for there. */
  watchListSpecies: Species[];
}

/** Returns the invasive species of the area `areaId` or, if it is undefined, of any area. */
export function splitInvasives(
  allSpecies: readonly Species[],
  areaId: string | undefined,
): InvasiveLists {
  const includesArea = (areaIds: readonly string[]): boolean =>
    areaId === undefined ? areaIds.length > 0 : areaIds.includes(areaId);
  const invasives = allSpecies.filter(({ isInvasive }) => isInvasive);
  return {
    recordedSpecies: invasives.filter(({ areaIds }) => includesArea(areaIds)),
    watchListSpecies: invasives.filter(
      ({ areaIds, watchAreaIds }) => includesArea(watchAreaIds) && !includesArea(areaIds),
    ),
  };
}
