import { isUtf8 } from "node:buffer";
import { Readable } from "node:stream";

import { CsvError as CsvSyntaxError, type Options, parse } from "csv-parse";

import { normalizeName } from "./normalizeName";

const DELIMITERS = [",", ";", "\t", "|"];
/** Title rows and empty rows may precede the header, up to this row. */
const MAX_HEADER_ROW_NUMBER = 30;
/**
 * The parser gets the file in slices of this size, so that rows are parsed as they are consumed.
 */
const SLICE_BYTES = 16 * 1024;

/** A column's name, or its alternative names. Case, spaces and punctuation are ignored. */
type RequiredColumn = string | readonly string[];

export interface CsvRow {
  /** The row's number in a spreadsheet, from 1, counting title rows and empty rows. */
  rowNumber: number;
  /** Returns the trimmed cell under the first of `names` in the header, or "" if there is none. */
  getCell: (...names: string[]) => string;
}

interface CsvRecord {
  rowNumber: number;
  cells: string[];
}

interface Header extends CsvRecord {
  delimiter: string;
  missingColumns: string[];
}

/** A fault in a CSV file. The message names the row and the cause. */
export class CsvError extends Error {}

function* sliceBytes(bytes: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    yield bytes.subarray(offset, offset + SLICE_BYTES);
  }
}

async function* parseRecords(bytes: Uint8Array, options: Options): AsyncGenerator<CsvRecord> {
  const parser = parse({
    ...options,
    bom: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  let rowNumber = 0;
  try {
    for await (const cells of Readable.from(sliceBytes(bytes)).pipe(parser) as AsyncIterable<
      string[]
    >) {
      rowNumber += 1;
      yield { rowNumber, cells: cells.map((cell) => cell.trim()) };
    }
  } catch (error) {
    if (!(error instanceof CsvSyntaxError)) throw error;
    throw new CsvError(`Row ${parser.info.records + 1}: ${error.message}`, { cause: error });
  }
}

/**
 * Returns the first row that has every required column under one of `DELIMITERS`, or else the
 * closest.
 */
async function findHeader(
  bytes: Uint8Array,
  requiredColumns: readonly RequiredColumn[],
): Promise<Header | undefined> {
  let closest: Header | undefined;
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
    for await (const record of parseRecords(bytes, options)) {
      const names = record.cells.map(normalizeName);
      const missingColumns = requiredColumns
        .map((column) => [column].flat())
        .filter((alternatives) => !alternatives.some((name) => names.includes(normalizeName(name))))
        .map((alternatives) => alternatives.join(" or "));
      if (!closest || missingColumns.length < closest.missingColumns.length) {
        closest = { ...record, delimiter, missingColumns };
      }
      if (missingColumns.length === 0) return closest;
    }
  }
  return closest;
}

/** Returns a cached look-up of a column's index by name, which gives -1 for an absent column. */
function createColumnLookup({ rowNumber, cells }: Header): (name: string) => number {
  const names = cells.map(normalizeName);
  const indexes = new Map<string, number>();
  return (name) => {
    let index = indexes.get(name);
    if (index === undefined) {
      index = names.indexOf(normalizeName(name));
      if (index !== names.lastIndexOf(normalizeName(name))) {
        throw new CsvError(`Row ${rowNumber}: the header has more than one ${name} column`);
      }
      indexes.set(name, index);
    }
    return index;
  };
}

/**
 * Yields the non-empty rows below the header of a UTF-8 CSV file, as spreadsheets save it. The
 * header, and with it the delimiter, is found by `requiredColumns`. Throws `CsvError`.
 */
export async function* readCsvRows(
  bytes: Uint8Array,
  requiredColumns: readonly RequiredColumn[],
): AsyncGenerator<CsvRow> {
  if (!isUtf8(bytes)) throw new CsvError('The file is not UTF-8 text. Save it as "CSV UTF-8".');

  const header = await findHeader(bytes, requiredColumns);
  if (!header) throw new CsvError("The file is empty");
  if (header.missingColumns.length > 0) {
    throw new CsvError(
      `Row ${header.rowNumber}: the header lacks these columns: ${header.missingColumns.join(", ")}`,
    );
  }

  const getColumnIndex = createColumnLookup(header);
  const columnCount = header.cells.length;
  for await (const { rowNumber, cells } of parseRecords(bytes, { delimiter: header.delimiter })) {
    const cellCount = cells.findLastIndex((cell) => cell !== "") + 1;
    const isRepeatedHeader = header.cells.every((name, index) => name === cells[index]);
    if (rowNumber < header.rowNumber || cellCount === 0 || isRepeatedHeader) continue;
    if (cellCount > columnCount) {
      throw new CsvError(
        `Row ${rowNumber}: ${cellCount} cells, but the header has ${columnCount}. ` +
          `Put quotation marks round any cell that contains ${JSON.stringify(header.delimiter)}.`,
      );
    }
    yield {
      rowNumber,
      getCell: (...names) =>
        cells[names.map(getColumnIndex).find((index) => index >= 0) ?? -1] ?? "",
    };
  }
}
