import { createChartScale, getTimeAtFraction } from "@/tides/chartScale";
import { formatTime } from "@/tides/formatTide";
import { getDayRange } from "@/tides/tideTable";

it("places noon 11 hours into the 23 hours of 28 March", () => {
  const { getX } = createChartScale(getDayRange("2027-03-28"), [1, 5], { width: 230, height: 100 });

  expect(getX(Date.parse("2027-03-28T12:00+01:00"))).toBe(110);
});

it("keeps a margin of 0.8 m above and below the heights", () => {
  const { getY } = createChartScale(getDayRange("2027-07-01"), [1, 5], { width: 240, height: 56 });

  expect([getY(5), getY(1)]).toEqual([expect.closeTo(8), expect.closeTo(48)]);
});

it.each([
  [-0.2, "00:00"],
  [0.503, "12:05"],
  [1.2, "23:55"],
])("maps a drag at %d of the width to %s", (fraction, time) => {
  expect(formatTime(getTimeAtFraction(getDayRange("2027-07-01"), fraction))).toBe(time);
});
