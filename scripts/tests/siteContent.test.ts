import { existsSync } from "node:fs";

import { isWithinCoastLimit } from "@glannau/core/geo/coast";
import { loadContentDirectory } from "@glannau/server/content/loadContentDirectory";
import { expect, it } from "vitest";

import { findTidePort } from "@/tides/tidePorts";

const content = await loadContentDirectory("content");

/** Returns the ids of the sites for which `isValid` is false. */
function findInvalidIds(isValid) {
  return content.sites.filter((site) => !isValid(site)).map(({ id }) => id);
}

it.each([
  [41, "archaeology"],
  [10, "geology"],
  [9, "industry"],
])("has %d %s sites", (siteCount, kind) => {
  expect(content.sites.filter((site) => site.kind === kind)).toHaveLength(siteCount);
});

it.each(["name", "period", "desc", "access"])(
  "gives every site its %s in both languages",
  (field) => {
    expect(
      findInvalidIds((site) => site[`${field}En`] !== "" && site[`${field}Cy`] !== ""),
    ).toEqual([]);
  },
);

it.each(["desc", "access"])("gives the same numbers in both languages of every %s", (field) => {
  const getNumbers = (text) => String(text.match(/\d+([.,]\d+)?/g)?.sort());

  expect(
    findInvalidIds((site) => getNumbers(site[`${field}En`]) === getNumbers(site[`${field}Cy`])),
  ).toEqual([]);
});

it("has geology and industry sites only in Pembrokeshire", () => {
  expect(
    findInvalidIds(({ kind, county }) => kind === "archaeology" || county === "Pembrokeshire"),
  ).toEqual([]);
});

it("names an Area as every site's county", () => {
  expect(
    findInvalidIds(({ county }) => content.areas.some(({ nameEn }) => nameEn === county)),
  ).toEqual([]);
});

it("places every site, the Smalls included, within the coast limit of a report", () => {
  expect(findInvalidIds(isWithinCoastLimit)).toEqual([]);
});

it("finds a tide port for exactly the sites in Pembrokeshire", () => {
  expect(
    findInvalidIds(
      (site) => (findTidePort(content, site) !== undefined) === (site.county === "Pembrokeshire"),
    ),
  ).toEqual([]);
});

it("bundles every site's illustration", () => {
  expect(
    findInvalidIds(({ illustrationId }) =>
      existsSync(`mobile/assets/illustrations/${illustrationId}.webp`),
    ),
  ).toEqual([]);
});
