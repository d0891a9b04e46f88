import { expect, it } from "vitest";

import stations from "../../../content/sources/tide-stations.json";
import { predictTideEvents } from "../../src/tides/predictTideEvents";

function predictBetween(stationName, start, end) {
  const station = stations.find(({ name }) => name === stationName);
  return predictTideEvents("port", station, { startMs: Date.parse(start), endMs: Date.parse(end) });
}

function predictHighWaterNear(stationName, time) {
  const [start, end] = [-3, 3].map((hours) =>
    new Date(Date.parse(time) + hours * 3_600_000).toISOString(),
  );
  return predictBetween(stationName, start, end).find(({ type }) => type === "high");
}

// The expected values are other publishers' predictions, quoted in flood warnings and local reports.
it.each([
  ["Milford Haven", "2014-02-14T18:18Z"],
  ["Milford Haven", "2020-03-11T19:43Z"],
  ["Fishguard", "2014-01-03T08:21Z"],
])("predicts high water at %s within 6 minutes of %s", (stationName, time) => {
  const event = predictHighWaterNear(stationName, time);

  expect(Math.abs(Date.parse(event.time) - Date.parse(time))).toBeLessThanOrEqual(6 * 60_000);
});

it.each([
  ["Milford Haven", "2014-02-14T18:18Z", 6.6],
  ["Fishguard", "2014-01-03T08:21Z", 5.3],
])("predicts the height at %s on %s within 0.15 m of %d m", (stationName, time, heightM) => {
  const event = predictHighWaterNear(stationName, time);

  expect(Math.abs(event.heightM - heightM)).toBeLessThanOrEqual(0.15);
});

it("includes a tide at the start of the range and excludes one at its end", () => {
  expect(predictBetween("Fishguard", "2027-01-01T01:25Z", "2027-01-01T07:50Z")).toEqual([
    {
      id: "port-202701010125",
      portId: "port",
      time: "2027-01-01T01:25:00.000Z",
      type: "high",
      heightM: 3.71,
    },
  ]);
});
