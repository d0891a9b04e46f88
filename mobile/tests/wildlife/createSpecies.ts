import { speciesSchema } from "@glannau/core/content/species";

export function createSpecies(overrides = {}) {
  return speciesSchema.parse({
    id: "puffin",
    nameEn: "Puffin",
    nameCy: "Pâl",
    scientificName: "Fratercula arctica",
    group: "seabirds",
    isInvasive: false,
    isBig5: false,
    isSensitive: false,
    publicResolutionM: 1000,
    ...overrides,
  });
}
