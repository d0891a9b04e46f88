// The CSV files are model-labelled: a visitor's answers for every species, written without sight of
// its traits. impreciseAnswers.csv has less usual settings, misjudged sizes and partial colours.
import { readFileSync } from "node:fs";

import { COLOURS, SIZE_CLASSES, SPECIES_KINDS } from "@glannau/core/content/species";

import { getContent } from "@/content/contentStore";
import { QUESTIONS, SETTINGS } from "@/wildlife/answers";
import { rankSpecies } from "@/wildlife/rankSpecies";

const MIN_TOP_FIVE_RATE = 0.95;
const OPTIONS = {
  kind: SPECIES_KINDS,
  setting: SETTINGS,
  sizeClass: SIZE_CLASSES,
  colours: COLOURS,
};

const { species } = getContent();
const sightings = readSightings("./descriptions.csv");
const typicalSightings = readSightings("./typicalAnswers.csv");

/** A file without `month` and `areaId` columns gives sightings in July with no position. */
function readSightings(filePath) {
  const [columnNames, ...rows] = readFileSync(require.resolve(filePath), "utf8")
    .trim()
    .split("\n")
    .map((line) => line.split(","));
  return rows
    .map((cells) => Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])))
    .map(({ speciesId, month = 7, areaId, kind, setting, sizeClass, colours }) => ({
      speciesId,
      context: { month: Number(month), areaId },
      answers: { kind, setting, sizeClass, colours: colours.split(" ") },
    }));
}

function replaceAnswer(sighting, question, answer) {
  return { ...sighting, answers: { ...sighting.answers, [question]: answer } };
}

/** Returns one copy of `sighting` for each wrong option of `question`. */
function createWrongAnswerCases(sighting, question) {
  return OPTIONS[question]
    .filter((option) => ![sighting.answers[question]].flat().includes(option))
    .map((option) => replaceAnswer(sighting, question, question === "colours" ? [option] : option));
}

function getTopFiveRate(cases) {
  const hits = cases.filter(({ speciesId, answers, context }) =>
    rankSpecies(species, answers, context)
      .slice(0, 5)
      .some((candidate) => candidate.species.id === speciesId),
  );
  return hits.length / cases.length;
}

it("has one description of every species", () => {
  expect(sightings.map(({ speciesId }) => speciesId).sort()).toEqual(
    species.map(({ id }) => id).sort(),
  );
});

it("ranks at least 95% of described species in the top five", () => {
  expect(getTopFiveRate(sightings)).toBeGreaterThanOrEqual(MIN_TOP_FIVE_RATE);
});

it.each(QUESTIONS)("keeps that rate when %s is skipped", (question) => {
  const cases = sightings.map((sighting) => replaceAnswer(sighting, question, undefined));

  expect(getTopFiveRate(cases)).toBeGreaterThanOrEqual(MIN_TOP_FIVE_RATE);
});

it.each(QUESTIONS)("keeps that rate over every wrong answer for %s", (question) => {
  const cases = sightings.flatMap((sighting) => createWrongAnswerCases(sighting, question));

  expect(getTopFiveRate(cases)).toBeGreaterThanOrEqual(MIN_TOP_FIVE_RATE);
});

it.each(QUESTIONS)("keeps that rate without a position when %s is skipped", (question) => {
  const cases = typicalSightings.map((sighting) => replaceAnswer(sighting, question, undefined));

  expect(getTopFiveRate(cases)).toBeGreaterThanOrEqual(MIN_TOP_FIVE_RATE);
});

it("keeps that rate without a position over the wrong answers of all questions", () => {
  const cases = typicalSightings.flatMap((sighting) =>
    QUESTIONS.flatMap((question) => createWrongAnswerCases(sighting, question)),
  );

  expect(getTopFiveRate(cases)).toBeGreaterThanOrEqual(MIN_TOP_FIVE_RATE);
});

it("keeps that rate for imprecise answers", () => {
  const cases = readSightings("./impreciseAnswers.csv");

  expect(getTopFiveRate(cases)).toBeGreaterThanOrEqual(MIN_TOP_FIVE_RATE);
});
