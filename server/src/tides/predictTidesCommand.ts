import path from "node:path";

import type { TideEvent, TidePort } from "@glannau/core/content/tide";
import { getLondonDate, getLondonInstant, type LocalDate } from "@glannau/core/time/londonTime";
import type { TimeRange } from "@glannau/core/time/timeRange";
import { Command, InvalidArgumentError } from "commander";
import { addMonths, formatISO, parseISO } from "date-fns";
import { z } from "zod";

import { printLocalChanges } from "../cli/contentCommands/output";
import { createDirectoryOption } from "../cli/contentCommands/paths";
import { readJsonFile } from "../content/directory/textFiles";
import { updateContentDirectory } from "../content/directory/updateContentDirectory";
import { replaceTideEvents } from "../content/import/replaceTideEvents";
import { predictTideEvents, tideStationSchema } from "./predictTideEvents";

const STATIONS_FILE = "sources/tide-stations.json";
const DEFAULT_MONTH_COUNT = 24;
const MAX_MONTH_COUNT = 60;

interface PredictTidesOptions {
  directory: string;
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
  const stations = z.array(tideStationSchema).safeParse(await readJsonFile(stationsPath));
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

async function predictTides({
  directory,
  from,
  months,
  prune,
}: PredictTidesOptions): Promise<void> {
  const range = createTimeRange(from, months);
  const stationsPath = path.join(directory, STATIONS_FILE);
  const changes = await updateContentDirectory(directory, async ({ tidePorts, tideEvents }) => {
    const predictedEvents = await predictPortEvents(tidePorts, stationsPath, range);
    const retainedEvents = tideEvents.filter(
      ({ time }) => !prune || Date.parse(time) >= range.startMs,
    );
    return { tideEvents: replaceTideEvents(retainedEvents, predictedEvents) };
  });
  printLocalChanges(directory, changes);
}

export function createPredictTidesCommand(): Command {
  return new Command("predict-tides")
    .description(`compute high and low waters from ${STATIONS_FILE} into tide-events.json`)
    .option("--from <date>", "first date, as YYYY-MM-DD", parseStartDate, getLondonDate(new Date()))
    .option("--months <count>", "number of months", parseMonthCount, DEFAULT_MONTH_COUNT)
    .option("--prune", "remove every row before --from")
    .addOption(createDirectoryOption())
    .action(predictTides);
}
