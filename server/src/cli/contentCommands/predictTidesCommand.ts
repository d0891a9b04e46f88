import { join } from "node:path";

import { getLondonDate, getLondonInstant, type LocalDate } from "@glannau/core/time/londonTime";
import type { TimeRange } from "@glannau/core/time/timeRange";
import { Command } from "commander";
import { addMonths } from "date-fns/addMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { CONTENT_DIRECTORY } from "../../content/directory/layout";
import { updateContentDirectory } from "../../content/directory/updateContentDirectory";
import { replaceTideEvents } from "../../content/import/replaceTideEvents";
import { predictPortEvents } from "../../tides/predictPortEvents";
import { createArgumentParser, parseDate } from "../argumentParsers";
import { printLocalChanges } from "./output";
import { createDirectoryOption } from "./paths";

/** `sources/` is not published, so a pulled directory has no copy of this file. */
const STATIONS_PATH = join(CONTENT_DIRECTORY, "sources/tide-stations.json");
const DEFAULT_MONTH_COUNT = 24;
const MAX_MONTH_COUNT = 60;

interface PredictTidesOptions {
  directory: string;
  from: LocalDate;
  months: number;
  prune?: boolean;
}

const parseMonthCount = createArgumentParser(
  z.coerce.number().int().min(1).max(MAX_MONTH_COUNT),
  `an integer from 1 to ${MAX_MONTH_COUNT}`,
);

function createTimeRange(startDate: LocalDate, monthCount: number): TimeRange {
  const endDate = formatISO(addMonths(parseISO(startDate), monthCount), { representation: "date" });
  return {
    startMs: getLondonInstant(startDate, "00:00").getTime(),
    endMs: getLondonInstant(endDate, "00:00").getTime(),
  };
}

async function predictTides({
  directory,
  from,
  months,
  prune,
}: PredictTidesOptions): Promise<void> {
  const range = createTimeRange(from, months);
  const changes = await updateContentDirectory(directory, async ({ tidePorts, tideEvents }) => {
    const predictedEvents = await predictPortEvents(tidePorts, STATIONS_PATH, range);
    const retainedEvents = tideEvents.filter(
      ({ time }) => !prune || Date.parse(time) >= range.startMs,
    );
    return { tideEvents: replaceTideEvents(retainedEvents, predictedEvents) };
  });
  printLocalChanges(directory, changes);
}

export function createPredictTidesCommand(): Command {
  return new Command("predict-tides")
    .description("compute high and low waters from each port's harmonic constants")
    .option("--from <date>", "the first day", parseDate, getLondonDate(new Date()))
    .option("--months <count>", "the number of months", parseMonthCount, DEFAULT_MONTH_COUNT)
    .option("--prune", "remove every row before --from")
    .addOption(createDirectoryOption())
    .action(predictTides);
}
