import { expect, it } from "vitest";

import { isInSeason, monthDaySchema } from "../../src/time/season";

it.each([
  ["2027-07-31", false],
  ["2027-08-01", true],
  ["2027-11-30", true],
  ["2027-12-01", false],
])("includes both ends of 08-01 to 11-30: %s is %s", (date, expected) => {
  expect(isInSeason({ activeFrom: "08-01", activeTo: "11-30" }, date)).toBe(expected);
});

it.each([
  ["2027-10-01", true],
  ["2027-01-15", true],
  ["2027-03-31", true],
  ["2027-04-01", false],
])("wraps 10-01 to 03-31 over the new year: %s is %s", (date, expected) => {
  expect(isInSeason({ activeFrom: "10-01", activeTo: "03-31" }, date)).toBe(expected);
});

it("treats a season without dates as all year", () => {
  expect(isInSeason({}, "2027-05-05")).toBe(true);
});

it("accepts 29 February", () => {
  expect(monthDaySchema.safeParse("02-29").success).toBe(true);
});

it.each(["02-30", "31-07", "3-1"])("rejects the month and day %s", (monthDay) => {
  expect(monthDaySchema.safeParse(monthDay).error.issues[0].message).toContain(monthDay);
});
