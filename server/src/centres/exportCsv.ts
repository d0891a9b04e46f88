import { stringify } from "csv-stringify/sync";

import type { Database } from "../database/database";
import { loadReferenceData } from "../records/referenceData";
import { type CentreReport, toCentreReport } from "./centreReport";
import type { CsvFormat } from "./csvFormats";
import { type FeedFilter, readFeedRows } from "./feed";

/** Small enough for a batch to be collected before V8 promotes it to the old generation. */
const BATCH_SIZE = 50;

const CELL_OPTIONS = {
  record_delimiter: "windows",
  escape_formulas: true,
  // A spreadsheet may also split unquoted text at these, and read the next cell as a formula.
  quoted_match: /[;\t\r\n]/,
} as const;

/** Yields the reports that match `filter` in batches. No connection is held between batches. */
export async function* readReportBatches(
  database: Database,
  filter: FeedFilter,
): AsyncGenerator<CentreReport[]> {
  const referenceData = await loadReferenceData(database);
  let { afterPosition } = filter;
  let rowCount: number;
  do {
    const rows = await readFeedRows(database, { ...filter, afterPosition }, BATCH_SIZE);
    yield rows.map((row) => toCentreReport(row, referenceData));
    afterPosition = rows.at(-1)?.feedPosition ?? afterPosition;
    rowCount = rows.length;
  } while (rowCount === BATCH_SIZE);
}

/** Yields the header and then the rows of each batch, so memory does not grow with the export. */
export async function* generateCsv(
  batches: AsyncIterable<CentreReport[]>,
  format: CsvFormat,
): AsyncGenerator<string> {
  const columns = Object.values(format.columns);
  yield stringify([Object.keys(format.columns)], { ...CELL_OPTIONS, bom: format.hasByteOrderMark });
  for await (const batch of batches) {
    const rows = batch
      .filter(format.isIncluded)
      .map((report) => columns.map((getValue) => getValue(report)));
    yield stringify(rows, CELL_OPTIONS);
  }
}
