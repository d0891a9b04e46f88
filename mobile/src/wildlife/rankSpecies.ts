import type { Species } from "@glannau/core/content/species";

import { type Answers, type Question, QUESTIONS } from "./answers";
import { NEAR_MISS_SCORE, scoreAnswers } from "./scoreAnswers";

const MAX_CANDIDATE_COUNT = 5;

/** Size is hard to judge at a distance, so it weighs less than the kind and the setting, at 1 each. */
const SIZE_WEIGHT = 0.8;
const EXTRA_COLOUR_WEIGHT = 0.5;
const MAX_COLOURS_WEIGHT = 2;

// Together these are worth less than any answer, so they only order similar candidates.
const MONTH_SCORE = 0.2;
const AREA_SCORE = 0.2;

interface SightingContext {
  /** From 1 to 12. */
  month: number;
  areaId: string | undefined;
}

export interface Candidate {
  species: Species;
  /** The weighted sum of the answers' scores. */
  answerScore: number;
  /** The answered questions that score `NEAR_MISS_SCORE` or less. */
  mismatches: Question[];
}

function getQuestionWeights({ colours = [] }: Answers): Record<Question, number> {
  return {
    kind: 1,
    setting: 1,
    sizeClass: SIZE_WEIGHT,
    colours: Math.min(1 + EXTRA_COLOUR_WEIGHT * (colours.length - 1), MAX_COLOURS_WEIGHT),
  };
}

function createCandidate(species: Species, answers: Answers): Candidate {
  const scores = scoreAnswers(species, answers);
  const weights = getQuestionWeights(answers);
  return {
    species,
    answerScore: QUESTIONS.reduce(
      (total, question) => total + weights[question] * (scores[question] ?? 0),
      0,
    ),
    mismatches: QUESTIONS.filter((question) => (scores[question] ?? 1) <= NEAR_MISS_SCORE),
  };
}

function getTotalScore(
  { species, answerScore }: Candidate,
  { month, areaId }: SightingContext,
): number {
  const monthScore = species.months.includes(month) ? MONTH_SCORE : 0;
  const areaScore = areaId !== undefined && species.areaIds.includes(areaId) ? AREA_SCORE : 0;
  return answerScore + monthScore + areaScore;
}

/**
 * Returns up to `MAX_CANDIDATE_COUNT` species that score on at least one of `answers`, best first.
 * No answer excludes a species, so three right answers outweigh one wrong one.
 */
export function rankSpecies(
  allSpecies: readonly Species[],
  answers: Answers,
  context: SightingContext,
): Candidate[] {
  return allSpecies
    .map((species) => createCandidate(species, answers))
    .filter(({ answerScore }) => answerScore > 0)
    .sort((first, second) => getTotalScore(second, context) - getTotalScore(first, context))
    .slice(0, MAX_CANDIDATE_COUNT);
}
