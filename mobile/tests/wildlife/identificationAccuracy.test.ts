// descriptions.csv is model-labelled: one plain description of each species, with the answers that a
// visitor would give. It is not generated from the species' traits, and often disagrees with them.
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
const rows = readFileSync(require.resolve("./descriptions.csv"), "utf8")
  .trim()
  .split("\n")
  .slice(1);
const sightings = rows.map((row) => {
  const [speciesId, , month, areaId, kind, setting, sizeClass, colours] = row.split(",");
  return {
    speciesId,
    context: { month: Number(month), areaId },
    answers: { kind, setting, sizeClass, colours: colours.split(" ") },
  };
});

function replaceAnswer(sighting, question, answer) {
  return { ...sighting, answers: { ...sighting.answers, [question]: answer } };
}

function getWrongAnswers({ answers }, question) {
  const options = OPTIONS[question].filter(
    (option) => ![answers[question]].flat().includes(option),
  );
  return question === "colours" ? options.map((colour) => [colour]) : options;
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
  const cases = sightings.flatMap((sighting) =>
    getWrongAnswers(sighting, question).map((answer) => replaceAnswer(sighting, question, answer)),
  );

  expect(getTopFiveRate(cases)).toBeGreaterThanOrEqual(MIN_TOP_FIVE_RATE);
});
