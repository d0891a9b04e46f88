import {
  type Colour,
  SIZE_CLASSES,
  type SizeClass,
  type Species,
  type SpeciesKind,
} from "@glannau/core/content/species";

import { type Answers, HABITAT_SETTINGS, type Question, type Setting } from "./answers";

const LESS_TYPICAL_SCORE = 0.7;
export const NEAR_MISS_SCORE = 0.3;

/** Visitors leave a colour out more often than they name a wrong one, so precision outweighs recall. */
const COLOUR_PRECISION_WEIGHT = 0.6;

const BIRD_KINDS: readonly SpeciesKind[] = ["gull", "diving-bird", "wader", "land-bird"];

const ADJACENT_SETTINGS: Record<Setting, readonly Setting[]> = {
  sea: ["harbour"],
  cliffs: ["rocks"],
  rocks: ["cliffs", "beach"],
  beach: ["rocks", "estuary"],
  estuary: ["beach"],
  harbour: ["sea"],
};

/** Scores `answer` against `values`, whose first element is the most typical. */
function scoreValue<Value>(values: readonly Value[], answer: Value, isNearMiss: boolean): number {
  if (values[0] === answer) return 1;
  if (values.includes(answer)) return LESS_TYPICAL_SCORE;
  return isNearMiss ? NEAR_MISS_SCORE : 0;
}

function scoreKind({ traits, group }: Species, kind: SpeciesKind): number {
  return scoreValue(traits.kinds, kind, group === "seabirds" && BIRD_KINDS.includes(kind));
}

function scoreSetting({ habitats }: Species, setting: Setting): number {
  const settings = habitats.map((habitat) => HABITAT_SETTINGS[habitat]);
  const isAdjacent = ADJACENT_SETTINGS[setting].some((neighbour) => settings.includes(neighbour));
  return scoreValue(settings, setting, isAdjacent);
}

function scoreSizeClass({ traits }: Species, sizeClass: SizeClass): number {
  const answerIndex = SIZE_CLASSES.indexOf(sizeClass);
  const isAdjacent = traits.sizeClasses.some(
    (trait) => Math.abs(SIZE_CLASSES.indexOf(trait) - answerIndex) === 1,
  );
  return scoreValue(traits.sizeClasses, sizeClass, isAdjacent);
}

/**
 * Returns the weighted mean of precision (over `colours`) and recall (over the species' main
 * colours), squared because one shared colour, such as white, is weak evidence.
 */
function scoreColours({ traits }: Species, colours: readonly Colour[]): number {
  const mainCount = colours.filter((colour) => traits.mainColours.includes(colour)).length;
  const minorCount = colours.filter((colour) => traits.minorColours.includes(colour)).length;
  const precision = (mainCount + minorCount) / colours.length;
  const recall = mainCount / Math.max(traits.mainColours.length, 1);
  return (COLOUR_PRECISION_WEIGHT * precision + (1 - COLOUR_PRECISION_WEIGHT) * recall) ** 2;
}

/** Returns how well each answer fits `species`, from 0 to 1, or undefined for a skipped question. */
export function scoreAnswers(
  species: Species,
  { kind, setting, sizeClass, colours }: Answers,
): Record<Question, number | undefined> {
  return {
    kind: kind && scoreKind(species, kind),
    setting: setting && scoreSetting(species, setting),
    sizeClass: sizeClass && scoreSizeClass(species, sizeClass),
    colours: colours && scoreColours(species, colours),
  };
}
