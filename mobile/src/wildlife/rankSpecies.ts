import {
  type Colour,
  SIZE_CLASSES,
  type SizeClass,
  type Species,
  type SpeciesKind,
} from "@glannau/core/content/species";

import { type Answers, HABITAT_SETTINGS, type Question, QUESTIONS, type Setting } from "./answers";

const MAX_CANDIDATE_COUNT = 5;

// Each answer scores from 0 to 1 and none excludes a species, so three right answers outweigh one
// wrong one. The month and the area are worth less than any answer: they order similar candidates.
const LESS_TYPICAL_SCORE = 0.9;
const NEAR_MISS_SCORE = 0.15;
const MINOR_COLOUR_SCORE = 0.8;
const MONTH_SCORE = 0.2;
const AREA_SCORE = 0.2;

const BIRD_KINDS: readonly SpeciesKind[] = ["gull", "diving-bird", "wader", "land-bird"];

export interface SightingContext {
  /** From 1 to 12. */
  month: number;
  areaId: string | undefined;
}

export interface Candidate {
  species: Species;
  score: number;
  /** The answered questions that the species does not fit at all, or only nearly. */
  mismatches: Question[];
}

/** Scores `answer` against `values`, whose first element is the most typical. */
function scoreValue<Value>(values: readonly Value[], answer: Value, isNearMiss = false): number {
  if (values[0] === answer) return 1;
  if (values.includes(answer)) return LESS_TYPICAL_SCORE;
  return isNearMiss ? NEAR_MISS_SCORE : 0;
}

function scoreKind({ traits, group }: Species, kind: SpeciesKind): number {
  return scoreValue(traits.kinds, kind, group === "seabirds" && BIRD_KINDS.includes(kind));
}

function scoreSetting({ habitats }: Species, setting: Setting): number {
  const settings = habitats.map((habitat) => HABITAT_SETTINGS[habitat]);
  return scoreValue(settings, setting);
}

function scoreSizeClass({ traits }: Species, sizeClass: SizeClass): number {
  const answerIndex = SIZE_CLASSES.indexOf(sizeClass);
  const isAdjacent = traits.sizeClasses.some(
    (trait) => Math.abs(SIZE_CLASSES.indexOf(trait) - answerIndex) === 1,
  );
  return scoreValue(traits.sizeClasses, sizeClass, isAdjacent);
}

/**
 * Returns the mean of precision (over `colours`) and recall (over the species' main colours),
 * squared because one shared colour, such as white, is weak evidence.
 */
function scoreColours({ traits }: Species, colours: readonly Colour[]): number {
  const mainCount = colours.filter((colour) => traits.mainColours.includes(colour)).length;
  const minorCount = colours.filter((colour) => traits.minorColours.includes(colour)).length;
  const precision = (mainCount + MINOR_COLOUR_SCORE * minorCount) / colours.length;
  const recall = mainCount / Math.max(traits.mainColours.length, 1);
  return ((precision + recall) / 2) ** 2;
}

function scoreContext({ months, areaIds }: Species, { month, areaId }: SightingContext): number {
  const monthScore = months.includes(month) ? MONTH_SCORE : 0;
  const areaScore = areaId !== undefined && areaIds.includes(areaId) ? AREA_SCORE : 0;
  return monthScore + areaScore;
}

function createCandidate(species: Species, answers: Answers, context: SightingContext): Candidate {
  const scores: Record<Question, number | undefined> = {
    kind: answers.kind && scoreKind(species, answers.kind),
    setting: answers.setting && scoreSetting(species, answers.setting),
    sizeClass: answers.sizeClass && scoreSizeClass(species, answers.sizeClass),
    colours: answers.colours && scoreColours(species, answers.colours),
  };
  return {
    species,
    score: QUESTIONS.reduce(
      (total, question) => total + (scores[question] ?? 0),
      scoreContext(species, context),
    ),
    mismatches: QUESTIONS.filter((question) => (scores[question] ?? 1) <= NEAR_MISS_SCORE),
  };
}

/** Returns up to `MAX_CANDIDATE_COUNT` species that fit at least one of `answers`, best first. */
export function rankSpecies(
  allSpecies: readonly Species[],
  answers: Answers,
  context: SightingContext,
): Candidate[] {
  const answerCount = QUESTIONS.filter((question) => answers[question] !== undefined).length;
  return allSpecies
    .map((species) => createCandidate(species, answers, context))
    .filter(({ mismatches }) => mismatches.length < answerCount)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
}
