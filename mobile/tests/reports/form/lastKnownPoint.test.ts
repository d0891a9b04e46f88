import { findLastKnownPoint } from "@/reports/form/lastKnownPoint";

import { createReport } from "../factories";

const TENBY = { lat: 51.672, lon: -4.696 };
const ABERDARON = { lat: 52.804, lon: -4.711 };
const BIRMINGHAM = { lat: 52.48, lon: -1.9 };
const REPORTS = [
  createReport({ editedAt: "2027-09-01T10:00:00Z" }),
  createReport({ editedAt: "2027-09-02T10:00:00Z", ...ABERDARON }),
  createReport({ editedAt: "2027-09-03T10:00:00Z", lat: undefined, lon: undefined }),
];

it("prefers the latest fix to any report", () => {
  expect(findLastKnownPoint(TENBY, REPORTS)).toEqual(TENBY);
});

it("falls back to the most recent report that has a position", () => {
  expect(findLastKnownPoint(undefined, REPORTS)).toEqual(ABERDARON);
});

it("skips a fix beyond the coast limit", () => {
  expect(findLastKnownPoint(BIRMINGHAM, REPORTS)).toEqual(ABERDARON);
});
