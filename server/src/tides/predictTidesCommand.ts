import { readFile } from "node:fs/promises";
import path from "node:path";

import type { TideEvent, TidePort } from "@glannau/core/content/tide";
import { getLondonDate, getLondonInstant, type LocalDate } from "@glannau/core/time/londonTime";
import type { TimeRange } from "@glannau/core/time/timeRange";
import { Command, InvalidArgumentError } from "commander";
import { addMonths, formatISO, parseISO } from "date-fns";
import { z } from "zod";

import { loadContentDirectory } from "../content/loadContentDirectory";
import { isEventInRange, predictTideEvents, tideStationSchema } from "./predictTideEvents";
import { writeTideEventsFile } from "./tideEventsFile";

const STATIONS_FILE = "sources/tide-stations.json";
const DEFAULT_MONTH_COUNT = 24;
const MAX_MONTH_COUNT = 60;

interface PredictTidesOptions {
  from: LocalDate;
  months: number;
  prune?: boolean;
}

function parseStartDate(text: string): LocalDate {
  if (z.iso.date().safeParse(text).success) return text;
  throw new InvalidArgumentError("Expected a real date as YYYY-MM-DD.");
}

function parseMonthCount(text: string): number {
  const monthCount = Number(text);
  if (z.int().min(1).max(MAX_MONTH_COUNT).safeParse(monthCount).success) return monthCount;
  throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_MONTH_COUNT}.`);
}

function createTimeRange(startDate: LocalDate, monthCount: number): TimeRange {
  const endDate = formatISO(addMonths(parseISO(startDate), monthCount), { representation: "date" });
  return {
    startMs: getLondonInstant(startDate, "00:00").getTime(),
    endMs: getLondonInstant(endDate, "00:00").getTime(),
  };
}

/** Returns the events of every port that has a `stationId`. Throws if `stationsPath` lacks one. */
async function predictPortEvents(
  ports: readonly TidePort[],
  stationsPath: string,
  range: TimeRange,
): Promise<TideEvent[]> {
  const stations = z
    .array(tideStationSchema)
    .safeParse(JSON.parse(await readFile(stationsPath, "utf8")));
  if (!stations.success) throw new Error(`${stationsPath}: ${z.prettifyError(stations.error)}`);

  return ports.flatMap((port) => {
    if (port.stationId === undefined) return [];
    const station = stations.data.find(({ id }) => id === port.stationId);
    if (station === undefined) {
      throw new Error(
        `stationId "${port.stationId}" of port "${port.id}" is not in ${stationsPath}`,
      );
    }
    return predictTideEvents(port.id, station, range);
  });
}

async function predictTides(directory: string, options: PredictTidesOptions): Promise<void> {
  const { tidePorts, tideEvents } = await loadContentDirectory(directory);
  const range = createTimeRange(options.from, options.months);
  const stationsPath = path.join(directory, STATIONS_FILE);
  const predictedEvents = await predictPortEvents(tidePorts, stationsPath, range);

  const predictedPortIds = new Set(predictedEvents.map(({ portId }) => portId));
  const retainedEvents = tideEvents
    .filter((event) => !(predictedPortIds.has(event.portId) && isEventInRange(event, range)))
    .filter((event) => !options.prune || Date.parse(event.time) >= range.startMs);

  const filePath = await writeTideEventsFile(directory, [...retainedEvents, ...predictedEvents]);
  console.log(
    `Wrote ${filePath}: ${predictedEvents.length} rows predicted, ${retainedEvents.length} retained`,
  );
}

export function createPredictTidesCommand(): Command {
  return new Command("predict-tides")
    .description(`compute high and low waters from ${STATIONS_FILE} into tide-events.json`)
    .argument("[directory]", "content directory", "content")
    .option("--from <date>", "first date, as YYYY-MM-DD", parseStartDate, getLondonDate(new Date()))
    .option("--months <count>", "number of months", parseMonthCount, DEFAULT_MONTH_COUNT)
    .option("--prune", "remove every row before --from")
    .action(predictTides);
}
