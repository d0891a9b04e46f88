import type { Colour, Habitat, SizeClass, SpeciesKind } from "@glannau/core/content/species";

export const SETTINGS = ["sea", "cliffs", "rocks", "beach", "estuary", "harbour"] as const;

/** Where something was seen: a group of habitats that a visitor would not tell apart. */
export type Setting = (typeof SETTINGS)[number];

export const HABITAT_SETTINGS: Record<Habitat, Setting> = {
  sea: "sea",
  cliff: "cliffs",
  island: "cliffs",
  grassland: "cliffs",
  heath: "cliffs",
  "rocky-shore": "rocks",
  "rock-pool": "rocks",
  beach: "beach",
  dune: "beach",
  shingle: "beach",
  estuary: "estuary",
  saltmarsh: "estuary",
  harbour: "harbour",
};

/** The answers to "What did I see?". A skipped question is undefined; `colours` is never empty. */
export interface Answers {
  kind?: SpeciesKind;
  setting?: Setting;
  sizeClass?: SizeClass;
  colours?: readonly Colour[];
}

export const QUESTIONS = ["kind", "setting", "sizeClass", "colours"] as const;

export type Question = (typeof QUESTIONS)[number];
