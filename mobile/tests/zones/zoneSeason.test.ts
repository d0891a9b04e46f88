import { formatSeasonDates, formatSeasonState, getSeasonMonths } from "@/zones/zoneSeason";

import { createZone, PUPPING_SEASON } from "./factories";

describe("getSeasonMonths", () => {
  it.each([
    ["08-01", "11-30", [8, 9, 10, 11]],
    ["03-15", "09-15", [3, 4, 5, 6, 7, 8, 9]],
    ["10-20", "02-01", [1, 2, 10, 11, 12]],
    ["06-10", "06-20", [6]],
    ["02-29", "03-01", [2, 3]],
  ])("includes every month with a day from %s to %s", (activeFrom, activeTo, expected) => {
    expect(getSeasonMonths({ activeFrom, activeTo })).toEqual(expected);
  });

  it("includes all 12 months when there are no dates", () => {
    expect(getSeasonMonths({})).toHaveLength(12);
  });
});

describe("formatSeasonState", () => {
  it.each([
    ["2027-11-30", "en", "In season until 30 Nov"],
    ["2027-12-01", "en", "Out of season until 1 Aug"],
    ["2027-08-01", "cy", "Yn ei dymor tan 30 Tach"],
  ])("describes the season on %s in %s", (date, language, expected) => {
    expect(formatSeasonState(createZone(PUPPING_SEASON), date, language)).toBe(expected);
  });

  it("qualifies an approximate date", () => {
    const zone = createZone({ ...PUPPING_SEASON, isSeasonApproximate: true });

    expect(formatSeasonState(zone, "2027-09-11", "en")).toBe("In season until about 30 Nov");
  });

  it("never calls a range out of season", () => {
    const zone = createZone({ ...PUPPING_SEASON, type: "defence" });

    expect(formatSeasonState(zone, "2027-01-08", "en")).toBe("Check firing times");
  });
});

describe("formatSeasonDates", () => {
  it("labels an approximate season", () => {
    const zone = createZone({ ...PUPPING_SEASON, isSeasonApproximate: true });

    expect(formatSeasonDates(zone, "en")).toBe("Approximate season: 1 August – 30 November");
  });

  it("returns undefined for an all-year zone", () => {
    expect(formatSeasonDates(createZone(), "en")).toBeUndefined();
  });
});
