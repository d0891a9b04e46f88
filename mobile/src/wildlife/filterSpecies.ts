import type { Species, SpeciesGroup } from "@glannau/core/content/species";

/** An undefined property does not filter. */
interface SpeciesFilter {
  group?: SpeciesGroup;
  /** From 1 to 12. */
  month?: number;
}

export function filterSpecies(
  allSpecies: readonly Species[],
  { group, month }: SpeciesFilter,
): Species[] {
  return allSpecies
    .filter((species) => group === undefined || species.group === group)
    .filter((species) => month === undefined || species.months.includes(month));
}
