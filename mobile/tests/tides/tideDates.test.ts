import { getSelectableDates } from "@/tides/tideDates";

it("offers today and the next 30 days", () => {
  const dates = getSelectableDates("2027-10-15");

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([31, "2027-10-15", "2027-11-14"]);
});

it("appends a linked date that is more than 30 days ahead", () => {
  expect(getSelectableDates("2027-10-15", "2028-05-01").slice(-2)).toEqual([
    "2027-11-14",
    "2028-05-01",
  ]);
});

it.each(["2027-10-14", "2027-11-14", "2028-02-30", "tomorrow"])(
  "appends nothing for the linked date %s",
  (linkedDate) => {
    expect(getSelectableDates("2027-10-15", linkedDate)).toHaveLength(31);
  },
);
