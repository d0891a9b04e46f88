import { expect, it } from "vitest";

import { replaceTideEvents } from "../../../src/content/import/replaceTideEvents";
import { createTideEvent } from "../../support/contentFixtures";

const IMPORTED_HIGH = createTideEvent("2027-07-01T00:03Z");

it("replaces a prediction of the same tide on the other side of midnight", () => {
  expect(replaceTideEvents([createTideEvent("2027-06-30T23:56Z")], [IMPORTED_HIGH])).toEqual([
    IMPORTED_HIGH,
  ]);
});

it("keeps the next tide", () => {
  const nextLow = createTideEvent("2027-07-01T05:40Z", { type: "low" });

  expect(replaceTideEvents([nextLow], [IMPORTED_HIGH])).toEqual([nextLow, IMPORTED_HIGH]);
});

it("keeps the same tide at another port", () => {
  const otherHigh = createTideEvent("2027-07-01T00:03Z", { portId: "milford-haven" });

  expect(replaceTideEvents([otherHigh], [IMPORTED_HIGH])).toEqual([otherHigh, IMPORTED_HIGH]);
});
