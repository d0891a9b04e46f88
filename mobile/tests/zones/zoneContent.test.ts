import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";

import { getContent } from "@/content/contentStore";
import { zones as englishStrings } from "@/i18n/en/zones";
import { getZoneGeometry } from "@/zones/zoneGeometry";

import { createZone } from "./factories";

const { zones, codes } = getContent();
const ranges = zones.filter(({ type }) => type === "defence");

function getIds(items) {
  return items.map(({ id }) => id);
}

it("gives every bundled zone a name and a rule in both languages", () => {
  const completeZones = zones.filter(
    (zone) => zone.nameEn && zone.nameCy && zone.ruleEn && zone.ruleCy,
  );

  expect(completeZones.length).toBeGreaterThan(0);
  expect(getIds(completeZones)).toEqual(getIds(zones));
});

it("places every zone's marker in the zone or on its outline", () => {
  const misplacedZones = zones.filter((zone) => {
    const matches = getPolygonIndex(zones).findNearest(getZoneGeometry(zone).anchor, {
      maxDistanceM: 1,
    });
    return !matches.some(({ item }) => item === zone);
  });

  expect(getIds(misplacedZones)).toEqual([]);
});

it.each(ranges)("warns of firing at $id, and does not call it open or safe", (range) => {
  const text = [range.ruleEn, range.descEn, ...Object.values(englishStrings.types.defence)].join(
    " ",
  );

  expect(range.ruleEn).toMatch(/^Firing may be taking place\./);
  expect(text).not.toMatch(/\b(open|safe)\b/i);
});

it("gives a phone number or a radio channel for every range that has a confirmed rule", () => {
  const rangesWithoutContact = ranges.filter(
    (range) => range.status !== "generalCode" && !range.contactNumber && !range.vhfChannel,
  );

  expect(getIds(rangesWithoutContact)).toEqual([]);
});

it.each(codes)("gives the $id code key figures, three principles and both bodies", (code) => {
  expect(code.keyFigures).not.toEqual([]);
  expect(code.principles.map(({ principle }) => principle)).toEqual([
    "planAhead",
    "keepDistance",
    "reduceSpeed",
  ]);
  expect([code.bodyEn, code.bodyCy]).not.toContain("");
});

it("refuses a season that has only one end", () => {
  expect(() => createZone({ activeFrom: "08-01" })).toThrow(
    "Expected both activeFrom and activeTo",
  );
});
