import {
  formatGridReference,
  type GridSquare,
  parseGridReference,
  toGridPosition,
} from "@glannau/core/geo/gridReference";
import type { LocalDate } from "@glannau/core/time/londonTime";

import { parseDateCell, parseDecimalCell } from "../csv/cellValues";
import type { CsvRow } from "../csv/readCsv";
import { HECTAD_M, MONAD_M } from "./gridSquares";
import type { centreRecords } from "./tables";

const MAX_TEXT_LENGTH = 255;

export const REQUIRED_COLUMNS = [
  "occurrenceID",
  "scientificName",
  "eventDate",
  ["gridReference", "decimalLatitude"],
];

export type ParsedRecord = Omit<typeof centreRecords.$inferSelect, "recordsCentreId">;

/** An invalid cell. The message names its row, column and value. */
export class CellError extends Error {
  constructor(row: CsvRow, column: string, expectation: string) {
    const value = JSON.stringify(row.getCell(column).slice(0, MAX_TEXT_LENGTH));
    super(`Row ${row.rowNumber}: ${column} is ${value}; expected ${expectation}`);
  }
}

/** Returns the form in which scientific names are stored and compared. */
export function normalizeScientificName(name: string): string {
  return name.trim().replace(/\s+/g, " ").toLowerCase();
}

function parseText(row: CsvRow, column: string): string {
  const text = row.getCell(column);
  if (text === "" || text.length > MAX_TEXT_LENGTH || text.includes("\0")) {
    throw new CellError(row, column, `1 to ${MAX_TEXT_LENGTH} characters of text`);
  }
  return text;
}

function parseNumber(row: CsvRow, column: string): number {
  const value = parseDecimalCell(row.getCell(column));
  if (value === undefined) throw new CellError(row, column, "a number");
  return value;
}

function parseEventDate(row: CsvRow, today: LocalDate): LocalDate {
  const date = parseDateCell(row.getCell("eventDate"));
  if (date === undefined) {
    throw new CellError(row, "eventDate", "one day, as yyyy-mm-dd or dd/mm/yyyy");
  }
  if (date > today) throw new CellError(row, "eventDate", `a date no later than ${today}`);
  return date;
}

/** Accepts "1200", "1,200" and "1200.0". "1.200" may mean 1.2 or 1200, so it is refused. */
function parseCount(row: CsvRow): number | null {
  if (row.getCell("occurrenceStatus").toLowerCase() === "absent") return 0;

  const text = row.getCell("individualCount");
  if (text === "") return null;
  const match = /^(\d{1,9}|\d{1,3}(?:[,\s]\d{3}){1,2})(?:[.,]00?)?$/.exec(text);
  if (!match) throw new CellError(row, "individualCount", "a whole number, or an empty cell");
  return Number(match[1].replace(/\D/g, ""));
}

function parseUncertaintyM(row: CsvRow): number {
  const column = "coordinateUncertaintyInMeters";
  // Reading "10,000" as 10 m would publish a coarse record as a precise one.
  const uncertaintyM = parseDecimalCell(
    row.getCell(column).replace(/[,\s](?=\d{3}\b)/g, "") || "0",
  );
  if (uncertaintyM === undefined) throw new CellError(row, column, "a number, or an empty cell");
  return uncertaintyM;
}

function parsePosition(row: CsvRow): GridSquare {
  if (row.getCell("gridReference") !== "" || row.getCell("decimalLatitude") === "") {
    const square = parseGridReference(row.getCell("gridReference"));
    if (!square) {
      throw new CellError(
        row,
        "gridReference",
        "a reference such as SM725093, or else decimalLatitude and decimalLongitude",
      );
    }
    return square;
  }

  const point = {
    lat: parseNumber(row, "decimalLatitude"),
    lon: parseNumber(row, "decimalLongitude"),
  };
  const position = toGridPosition(point);
  if (!position) {
    throw new CellError(
      row,
      "decimalLatitude",
      `a position in Great Britain, with decimalLongitude ${point.lon}`,
    );
  }
  return { ...position, resolutionM: parseUncertaintyM(row) };
}

/**
 * Converts a row of Darwin Core columns, keeping no position finer than 1 km. Throws `CellError`.
 */
export function parseRecord(row: CsvRow, today: LocalDate): ParsedRecord {
  const occurrenceId = parseText(row, "occurrenceID");
  const square = parsePosition(row);
  return {
    occurrenceId,
    scientificName: normalizeScientificName(parseText(row, "scientificName")),
    observedOn: parseEventDate(row, today),
    count: parseCount(row),
    hectad: formatGridReference(square, HECTAD_M),
    monad: square.resolutionM <= MONAD_M ? formatGridReference(square, MONAD_M) : null,
  };
}
