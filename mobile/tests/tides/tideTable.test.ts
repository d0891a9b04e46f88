import { formatTime } from "@/tides/formatTide";
import { getDayRange, getDayTides, getTideTable } from "@/tides/tideTable";

import { createTideEvent } from "./factories";

function getDayTimes(times, date) {
  const table = getTideTable(
    times.map((time) => createTideEvent(time)),
    "fishguard",
  );
  return getDayTides(table, date).map(({ timeMs }) => formatTime(timeMs));
}

it("sorts a day's tides by time", () => {
  expect(
    getDayTimes(["2027-01-09T20:10Z", "2027-01-09T01:40Z", "2027-01-09T07:50Z"], "2027-01-09"),
  ).toEqual(["01:40", "07:50", "20:10"]);
});

it("excludes the tides of other ports", () => {
  const events = [createTideEvent("2027-01-09T01:40Z", { portId: "milford-haven" })];

  expect(getTideTable(events, "fishguard")).toEqual([]);
});

it("returns no tides for a day between published rows", () => {
  expect(getDayTimes(["2027-01-08T20:10Z", "2027-01-10T01:40Z"], "2027-01-09")).toEqual([]);
});

it("starts a summer day at 23:00 UTC", () => {
  const times = [
    "2027-06-30T22:59Z",
    "2027-06-30T23:00Z",
    "2027-07-01T22:59Z",
    "2027-07-01T23:00Z",
  ];

  expect(getDayTimes(times, "2027-07-01")).toEqual(["00:00", "23:59"]);
});

it("shows both sides of the March clock change under 28 March", () => {
  const times = ["2027-03-28T00:30Z", "2027-03-28T06:45Z", "2027-03-28T23:10Z"];

  expect(getDayTimes(times, "2027-03-28")).toEqual(["00:30", "07:45"]);
});

it("shows both sides of the October clock change under 31 October", () => {
  const times = ["2027-10-30T23:05Z", "2027-10-31T06:45Z", "2027-10-31T23:55Z"];

  expect(getDayTimes(times, "2027-10-31")).toEqual(["00:05", "06:45", "23:55"]);
});

it.each([
  ["2027-03-28", 23],
  ["2027-07-01", 24],
  ["2027-10-31", 25],
])("gives %s %d hours", (date, hourCount) => {
  const { startMs, endMs } = getDayRange(date);

  expect((endMs - startMs) / 3_600_000).toBe(hourCount);
});
