import { getTidePhase } from "@/tides/tidePhase";

const LARGEST_RANGE_MS = Date.parse("2027-01-10T15:00Z");
const DAY_MS = 86_400_000;

/** Tides from 1 to 26 January, whose range is largest on the 10th and smallest on the 17th. */
const TABLE = Array.from({ length: 100 }, (_tide, index) => {
  const timeMs = Date.parse("2027-01-01T00:00Z") + index * 6.2 * 3_600_000;
  const amplitudeM = 2 + Math.cos((Math.PI * (timeMs - LARGEST_RANGE_MS)) / (7 * DAY_MS));
  return index % 2 === 0
    ? { timeMs, type: "high", heightM: 4 + amplitudeM }
    : { timeMs, type: "low", heightM: 4 - amplitudeM };
});

it.each([
  ["2027-01-08", "increasing"],
  ["2027-01-09", "springs"],
  ["2027-01-11", "springs"],
  ["2027-01-12", "decreasing"],
  ["2027-01-16", "neaps"],
  ["2027-01-18", "neaps"],
  ["2027-01-19", "increasing"],
])("classifies %s as %s", (date, phase) => {
  expect(getTidePhase(TABLE, date)).toBe(phase);
});

it.each(["2027-01-02", "2027-01-25"])("gives no phase on %s, near an end of the table", (date) => {
  expect(getTidePhase(TABLE, date)).toBeUndefined();
});

it("gives no phase beside a day without rows", () => {
  const table = TABLE.filter(({ timeMs }) => new Date(timeMs).getUTCDate() !== 11);

  expect(getTidePhase(table, "2027-01-10")).toBeUndefined();
});
