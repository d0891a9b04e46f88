import { existsSync, statSync } from "node:fs";

import { loadContentDirectory } from "@glannau/server/content/loadContentDirectory";
import { expect, it } from "vitest";

const content = await loadContentDirectory("content");
const { species } = content;

/** Returns the ids of the species for which `isValid` is false. */
function findInvalidIds(isValid) {
  return species.filter((item) => !isValid(item)).map(({ id }) => id);
}

function findItem(type, itemId) {
  return content[type].find(({ id }) => id === itemId);
}

function isBilingual(item, field) {
  return item[`${field}En`].trim() !== "" && item[`${field}Cy`].trim() !== "";
}

function getRenderedPath(speciesId) {
  return `mobile/assets/illustrations/${speciesId}.webp`;
}

it("has 72 species", () => {
  expect(species).toHaveLength(72);
});

it("has 12 invasive species", () => {
  expect(species.filter(({ isInvasive }) => isInvasive)).toHaveLength(12);
});

it.each(["name", "size", "idText", "facts", "conduct"])(
  "gives every species its %s in both languages",
  (field) => {
    expect(findInvalidIds((item) => isBilingual(item, field))).toEqual([]);
  },
);

it("gives a hazard in both languages or in neither", () => {
  expect(
    findInvalidIds(({ hazardEn, hazardCy }) => (hazardEn === "") === (hazardCy === "")),
  ).toEqual([]);
});

it("gives every species three or four bilingual field marks", () => {
  expect(
    findInvalidIds(
      ({ fieldMarks }) =>
        [3, 4].includes(fieldMarks.length) && fieldMarks.every((mark) => isBilingual(mark, "text")),
    ),
  ).toEqual([]);
});

it.each(["factsEn", "factsCy"])("gives every species two or three lines of %s", (field) => {
  expect(findInvalidIds((item) => [2, 3].includes(item[field].split("\n").length))).toEqual([]);
});

it("gives every species two or three viewing localities", () => {
  expect(
    findInvalidIds(({ viewingLocalityIds }) => [2, 3].includes(viewingLocalityIds.length)),
  ).toEqual([]);
});

it("gives every viewing locality a bilingual access line", () => {
  expect(
    findInvalidIds(({ viewingLocalityIds }) =>
      viewingLocalityIds.every((id) => isBilingual(findItem("localities", id), "access")),
    ),
  ).toEqual([]);
});

it("links similar species in both directions", () => {
  const listsAsSimilar = (speciesId, otherId) =>
    findItem("species", speciesId)?.similarSpecies.some((entry) => entry.speciesId === otherId);

  expect(
    findInvalidIds(({ id, similarSpecies }) =>
      similarSpecies.every(({ speciesId }) => listsAsSimilar(speciesId, id)),
    ),
  ).toEqual([]);
});

it("describes each similar species in both languages", () => {
  expect(
    findInvalidIds(({ similarSpecies }) =>
      similarSpecies.every((entry) => isBilingual(entry, "difference")),
    ),
  ).toEqual([]);
});

it("links every species to an existing code", () => {
  expect(findInvalidIds(({ codeId }) => findItem("codes", codeId))).toEqual([]);
});

it("refers only to existing areas", () => {
  expect(
    findInvalidIds(({ areaIds, watchAreaIds }) =>
      [...areaIds, ...watchAreaIds].every((id) => findItem("areas", id)),
    ),
  ).toEqual([]);
});

it("gives every species the months and traits that identification ranks by", () => {
  expect(
    findInvalidIds(({ months, habitats, traits }) =>
      [months, habitats, traits.kinds, traits.sizeClasses, traits.mainColours].every(
        (values) => values.length > 0,
      ),
    ),
  ).toEqual([]);
});

it("has an illustration source for every species", () => {
  expect(findInvalidIds(({ id }) => existsSync(`content/illustrations/species/${id}.svg`))).toEqual(
    [],
  );
});

it("bundles a rendered illustration of every species", () => {
  expect(findInvalidIds(({ id }) => existsSync(getRenderedPath(id)))).toEqual([]);
});

it("keeps the rendered illustrations within 8 MB", () => {
  const totalBytes = species.reduce(
    (total, { id }) => total + statSync(getRenderedPath(id)).size,
    0,
  );

  expect(totalBytes).toBeLessThanOrEqual(8_000_000);
});
