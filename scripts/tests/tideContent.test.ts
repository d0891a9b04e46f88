import { addDays } from "@glannau/core/time/londonTime";
import { createTidePredictor } from "@neaps/tide-predictor";
import { getMoonIllumination } from "suncalc";
import { describe, expect, it } from "vitest";

import { areTidesConsecutive, interpolateLevel } from "@/tides/tideCurve";
import { getTidePhase } from "@/tides/tidePhase";
import { getDayTides, getTideTable } from "@/tides/tideTable";

import stations from "../../content/sources/tide-stations.json";
import { loadContentDirectory } from "../../server/src/content/loadContentDirectory";

const { tidePorts, tideEvents } = await loadContentDirectory("content");

describe.each(["milford-haven", "fishguard"])("the published tides of %s", (portId) => {
  const port = tidePorts.find(({ id }) => id === portId);
  const station = stations.find(({ id }) => id === port.stationId);
  const table = getTideTable(tideEvents, portId);
  const firstDate = new Date(table[0].timeMs).toISOString().slice(0, 10);
  const dates = Array.from({ length: 730 }, (_date, index) => addDays(firstDate, index));

  /** Returns, for each day of `phase`, how far from half lit the moon was two days earlier: 0 to 0.5. */
  function getMoonOffsets(phase) {
    return dates
      .filter((date) => getTidePhase(table, date) === phase)
      .map((date) =>
        Math.abs(getMoonIllumination(new Date(`${addDays(date, -2)}T12:00Z`)).fraction - 0.5),
      );
  }

  it("carry the attribution of a station licensed for commercial use", () => {
    expect(station).toMatchObject({
      attribution: port.attribution,
      license: { commercial_use: true },
    });
  });

  it("give three or four tides on every day of 24 months", () => {
    expect(new Set(dates.map((date) => getDayTides(table, date).length))).toEqual(new Set([3, 4]));
  });

  it("alternate between high and low water with no gap", () => {
    expect(
      table.slice(1).filter((tide, index) => !areTidesConsecutive(table[index], tide)),
    ).toEqual([]);
  });

  it("are springs on three days a fortnight, just after a new or full moon", () => {
    const offsets = getMoonOffsets("springs");

    expect(offsets.length / dates.length).toBeCloseTo(3 / 14.77, 1);
    expect(Math.min(...offsets)).toBeGreaterThan(0.35);
  });

  it("are neaps on three days a fortnight, just after a half moon", () => {
    const offsets = getMoonOffsets("neaps");

    expect(offsets.length / dates.length).toBeCloseTo(3 / 14.77, 1);
    expect(Math.max(...offsets)).toBeLessThan(0.3);
  });

  it("interpolate to within 0.5 m of the full harmonic prediction", () => {
    const errorsM = createTidePredictor(station.constituents, {
      offset: station.mslAboveChartDatumM,
    })
      .getTimelinePrediction({
        start: new Date(dates[1]),
        end: new Date(dates[90]),
        timeFidelity: 1800,
      })
      .map(({ time, level }) => Math.abs(interpolateLevel(table, time.getTime()).heightM - level));

    expect(Math.max(...errorsM)).toBeLessThan(0.5);
  });
});
