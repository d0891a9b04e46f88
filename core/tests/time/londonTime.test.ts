import fc from "fast-check";
import { expect, it } from "vitest";

import {
  addDays,
  getDateParts,
  getLondonDate,
  getLondonInstant,
  getLondonTime,
} from "../../src/time/londonTime";

it("dates 23:30 UTC on 30 June as 1 July", () => {
  expect(getLondonDate(new Date("2027-06-30T23:30:00Z"))).toBe("2027-07-01");
});

it.each([
  ["2027-03-28T00:59:00Z", "00:59"],
  ["2027-03-28T01:00:00Z", "02:00"],
  ["2027-10-31T00:59:00Z", "01:59"],
  ["2027-10-31T01:00:00Z", "01:00"],
])("shows %s as %s on a day when the clocks change", (instant, expectedTime) => {
  expect(getLondonTime(new Date(instant))).toBe(expectedTime);
});

it("agrees with the time zone database", () => {
  const formatter = new Intl.DateTimeFormat("sv", {
    timeZone: "Europe/London",
    dateStyle: "short",
    timeStyle: "short",
  });
  const instants = fc.date({
    min: new Date("2000-01-01"),
    max: new Date("2060-01-01"),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(instants, (instant) => {
      expect(`${getLondonDate(instant)} ${getLondonTime(instant)}`).toBe(formatter.format(instant));
    }),
    { numRuns: 2000, seed: 1 },
  );
});

it.each([
  ["a winter time", "2027-01-05", "09:41", "2027-01-05T09:41:00.000Z"],
  ["a summer time", "2027-07-01", "00:30", "2027-06-30T23:30:00.000Z"],
  ["a skipped time", "2027-03-28", "01:30", "2027-03-28T01:30:00.000Z"],
  ["a repeated time", "2027-10-31", "01:30", "2027-10-31T00:30:00.000Z"],
])("converts %s to an instant", (_description, date, time, expectedInstant) => {
  expect(getLondonInstant(date, time).toISOString()).toBe(expectedInstant);
});

it("adds days across the end of a year", () => {
  expect(addDays("2027-12-30", 3)).toBe("2028-01-02");
});

it("splits a date into its parts", () => {
  expect(getDateParts("2027-09-11")).toEqual({ year: 2027, month: 9, day: 11, weekday: 6 });
});
