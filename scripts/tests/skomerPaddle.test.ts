import { findEntryFraction } from "@glannau/core/geo/polygons";
import { expect, it } from "vitest";

import { getPaddlePosition } from "../../dev/src/skomerPaddle";
import { replayTrack } from "../bench/support/alertSimulation/replayTrack";
import { readBundledContent } from "../bench/support/content";
import { readLand } from "../geography/sources";

function createPaddleFixes(startAt) {
  const fixes = [];
  for (let seconds = 0; getPaddlePosition(seconds); seconds += 10) {
    fixes.push({
      ...getPaddlePosition(seconds),
      timestampMs: Date.parse(startAt) + seconds * 1000,
    });
  }
  return fixes;
}

it("stays on the water", () => {
  const land = readLand();
  const fixes = createPaddleFixes("2027-09-11T09:00:00Z");

  const landings = fixes
    .slice(1)
    .filter((fix, index) => findEntryFraction(land, fixes[index], fix) <= 1);

  expect(fixes.length).toBeGreaterThan(600);
  expect(landings).toEqual([]);
});

it.each([
  [
    "2027-09-11",
    [
      "inside marloes-seals",
      "inside skomer-mcz",
      "ahead skomer-seals",
      "inside skomer-seals",
      "ahead marloes-seals",
    ],
  ],
  ["2027-06-12", ["inside skomer-mcz", "ahead skomer-wick", "inside skomer-wick"]],
])("meets the zones that are in season on %s", (date, expectedAlerts) => {
  const alerts = replayTrack(readBundledContent().zones, createPaddleFixes(`${date}T09:00:00Z`));

  expect(alerts.map(({ relation, zoneId }) => `${relation} ${zoneId}`)).toEqual(expectedAlerts);
});
