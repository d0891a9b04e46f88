import { formatTime } from "@/tides/formatTide";
import { interpolateLevel, sampleCurve } from "@/tides/tideCurve";
import { getDayRange } from "@/tides/tideTable";

import { createTide } from "./factories";

const FLOOD = [
  createTide("2027-01-09T03:00Z", "low", 1),
  createTide("2027-01-09T09:00Z", "high", 5),
];

function getSegmentEnds(table) {
  return sampleCurve(table, getDayRange("2027-01-09")).map((levels) =>
    [levels[0], levels.at(-1)].map(({ timeMs }) => formatTime(timeMs)),
  );
}

it.each([
  ["05:00", 2],
  ["06:00", 3],
  ["07:00", 4],
  ["09:00", 5],
])("interpolates a flood from 1 m to 5 m at %s as %d m", (time, heightM) => {
  expect(interpolateLevel(FLOOD, Date.parse(`2027-01-09T${time}Z`))).toMatchObject({
    heightM: expect.closeTo(heightM),
    isRising: true,
  });
});

it("marks the level as falling after high water", () => {
  const table = [...FLOOD, createTide("2027-01-09T15:00Z", "low", 1)];

  expect(interpolateLevel(table, Date.parse("2027-01-09T09:01Z")).isRising).toBe(false);
});

it.each(["02:59", "09:01"])("does not extrapolate to %s, outside the published rows", (time) => {
  expect(interpolateLevel(FLOOD, Date.parse(`2027-01-09T${time}Z`))).toBeUndefined();
});

it("does not interpolate between two high waters", () => {
  const table = [createTide("2027-01-09T03:00Z"), createTide("2027-01-09T09:00Z")];

  expect(interpolateLevel(table, Date.parse("2027-01-09T06:00Z"))).toBeUndefined();
});

it("samples the curve only between published rows", () => {
  expect(getSegmentEnds(FLOOD)).toEqual([["03:10", "09:00"]]);
});

it("breaks the curve where rows are missing, and joins it to the adjacent days", () => {
  const table = [
    createTide("2027-01-08T20:00Z", "high"),
    createTide("2027-01-09T02:00Z", "low"),
    createTide("2027-01-09T20:35Z", "high"),
    createTide("2027-01-10T02:50Z", "low"),
  ];

  expect(getSegmentEnds(table)).toEqual([
    ["00:00", "02:00"],
    ["20:40", "00:00"],
  ]);
});
