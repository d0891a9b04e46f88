import { sortById } from "@glannau/core/content/collections";
import {
  createTideEventId,
  type TideEvent,
  tideEventSchema,
  type TidePort,
} from "@glannau/core/content/tide";
import { HOUR_MS } from "@glannau/core/time/durations";

import { parseDecimalCell } from "../../csv/cellValues";
import { normalizeName } from "../../csv/normalizeName";
import { CsvError, type CsvRow, readCsvRows } from "../../csv/readCsv";
import { describeError } from "../../describeError";
import { SAME_TIDE_INTERVAL_MS } from "./replaceTideEvents";
import { parseTideTime, type TimeZone } from "./tideTime";

const PORT_COLUMNS = ["port", "portId", "port name", "station", "location"];
const UTC_TIME_COLUMNS = ["time (UTC)", "time (GMT)"];
const LOCAL_TIME_COLUMNS = ["time (local)", "local time"];
const TIME_COLUMNS = [...UTC_TIME_COLUMNS, ...LOCAL_TIME_COLUMNS, "time", "date time"];
const TYPE_COLUMNS = ["type", "tide", "high/low", "event"];
const HEIGHT_COLUMNS = ["height", "height (m)", "height (metres)"];

const HIGH_TIDE_NAME = /^(h|hw|high|highwater|hightide|penllanw|llanw)$/;
const LOW_TIDE_NAME = /^(l|lw|low|lowwater|lowtide|distyll|trai)$/;

/**
 * A port has a tide about every 6 h 12 min, so a longer interval than this means a missing or
 * misdated row.
 */
const MAX_TIDE_INTERVAL_MS = 9 * HOUR_MS;

/** The options of the import-tides command. */
export interface TideImportOptions {
  /** The port of a table that has no port column. */
  port?: string;
  /** The zone of times for which the table gives none. */
  timeZone?: TimeZone;
  allowGaps?: boolean;
}

type TideRow = TideEvent & { rowNumber: number };

function findPortId(text: string, ports: TidePort[]): string {
  const port = ports.find(({ id, name, nameCy }) =>
    [id, name, nameCy].some(
      (candidate) => candidate !== "" && normalizeName(candidate) === normalizeName(text),
    ),
  );
  if (port) return port.id;
  throw new Error(
    `Unknown port "${text}". Expected one of: ${ports.map(({ id }) => id).join(", ")}`,
  );
}

function parseTideType(text: string): TideEvent["type"] {
  if (HIGH_TIDE_NAME.test(normalizeName(text))) return "high";
  if (LOW_TIDE_NAME.test(normalizeName(text))) return "low";
  throw new Error(`Expected the type high or low, received "${text}"`);
}

function parseHeightM(text: string): number {
  const heightSchema = tideEventSchema.shape.heightM;
  const result = heightSchema.safeParse(parseDecimalCell(text.replace(/\s*m$/i, "")));
  if (result.success) return result.data;
  throw new Error(
    `Expected a height from ${heightSchema.minValue} to ${heightSchema.maxValue} metres, received "${text}"`,
  );
}

/** Returns the zone that the name of the time column gives, or else `timeZone`. */
function getDefaultZone({ getCell }: CsvRow, timeZone: TimeZone | undefined): TimeZone | undefined {
  if (getCell(...UTC_TIME_COLUMNS, ...LOCAL_TIME_COLUMNS) === "") return timeZone;

  const columnZone = getCell(...UTC_TIME_COLUMNS) === "" ? "local" : "utc";
  if (timeZone !== undefined && timeZone !== columnZone) {
    throw new Error(`The time column is headed ${columnZone}, but --time-zone is ${timeZone}`);
  }
  return columnZone;
}

function parseRow(
  row: CsvRow,
  ports: TidePort[],
  { port, timeZone }: TideImportOptions,
): TideEvent {
  const { getCell } = row;
  const portId = findPortId(getCell(...PORT_COLUMNS) || (port ?? ""), ports);
  if (port !== undefined && portId !== findPortId(port, ports)) {
    throw new Error(`The port is ${portId}, but --port is ${port}`);
  }
  const time = parseTideTime(
    { date: getCell("date"), time: getCell(...TIME_COLUMNS), zone: getCell("time zone") },
    getDefaultZone(row, timeZone),
  );
  return {
    id: createTideEventId(portId, time),
    portId,
    time: time.toISOString(),
    type: parseTideType(getCell(...TYPE_COLUMNS)),
    heightM: parseHeightM(getCell(...HEIGHT_COLUMNS)),
  };
}

/**
 * Refuses two rows for one tide, and gaps, which month-first dates cause. `rows` are sorted by port
 * and time.
 */
function checkIntervals(rows: TideRow[], { allowGaps }: TideImportOptions): void {
  for (let index = 1; index < rows.length; index += 1) {
    const [previous, next] = [rows[index - 1], rows[index]];
    if (previous.portId !== next.portId) continue;

    const location = `Rows ${previous.rowNumber} and ${next.rowNumber}`;
    const intervalMs = Date.parse(next.time) - Date.parse(previous.time);
    if (intervalMs < SAME_TIDE_INTERVAL_MS) {
      throw new CsvError(
        `${location}: ${previous.time} and ${next.time} are too close to be separate tides`,
      );
    }
    if (intervalMs > MAX_TIDE_INTERVAL_MS && !allowGaps) {
      throw new CsvError(
        `${location}: no tide between ${previous.time} and ${next.time}. ` +
          "Dates are read day first. If the gap is intended, pass --allow-gaps.",
      );
    }
  }
}

/**
 * Reads a CSV tide table with one high or low water a row. Throws `CsvError` at the first invalid
 * row.
 */
export async function readTideTable(
  bytes: Uint8Array,
  ports: TidePort[],
  options: TideImportOptions,
): Promise<TideEvent[]> {
  const requiredColumns = [TIME_COLUMNS, TYPE_COLUMNS, HEIGHT_COLUMNS];
  if (options.port === undefined) requiredColumns.push(PORT_COLUMNS);

  const rows: TideRow[] = [];
  for await (const row of readCsvRows(bytes, requiredColumns)) {
    try {
      rows.push({ ...parseRow(row, ports, options), rowNumber: row.rowNumber });
    } catch (error) {
      throw new CsvError(`Row ${row.rowNumber}: ${describeError(error)}`, { cause: error });
    }
  }
  if (rows.length === 0) throw new CsvError("The table has no rows below its header");

  const sortedRows = sortById(rows);
  checkIntervals(sortedRows, options);
  return sortedRows.map(({ rowNumber, ...event }) => event);
}
