import type { LocalDate } from "@glannau/core/time/londonTime";
import { sql } from "drizzle-orm";

import { CsvError, readCsvRows } from "../csv/readCsv";
import { type Database, runTransaction, type Transaction } from "../database/database";
import { acquireTransactionLock } from "../database/locks";
import { CellError, type ParsedRecord, parseRecord, REQUIRED_COLUMNS } from "./parseRecord";

const BATCH_SIZE = 1000;
const MAX_LISTED_ERROR_COUNT = 20;

interface ImportSummary {
  recordCount: number;
  scientificNames: Set<string>;
}

/**
 * Yields the valid rows of `csv` in batches, then throws a `CsvError` that lists any invalid ones.
 */
async function* parseBatches(csv: Uint8Array, today: LocalDate): AsyncGenerator<ParsedRecord[]> {
  const rowNumbersById = new Map<string, number>();
  const errorMessages: string[] = [];
  const batch: ParsedRecord[] = [];

  for await (const row of readCsvRows(csv, REQUIRED_COLUMNS)) {
    try {
      const record = parseRecord(row, today);
      const earlierRowNumber = rowNumbersById.get(record.occurrenceId);
      if (earlierRowNumber !== undefined) {
        throw new CellError(
          row,
          "occurrenceID",
          `a unique id, but row ${earlierRowNumber} has it too`,
        );
      }
      rowNumbersById.set(record.occurrenceId, row.rowNumber);
      batch.push(record);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      errorMessages.push(error.message);
    }
    if (errorMessages.length === MAX_LISTED_ERROR_COUNT) break;
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (errorMessages.length > 0) throw new CsvError(errorMessages.join("\n"));
  yield batch;
}

async function upsertRecords(
  transaction: Transaction,
  recordsCentreId: string,
  records: ParsedRecord[],
): Promise<void> {
  // One JSON parameter, because the query builder is slow on thousands of separate ones.
  await transaction.execute(sql`
    insert into centre_records
      (records_centre_id, occurrence_id, scientific_name, observed_on, count, hectad, monad)
    select ${recordsCentreId}, * from json_to_recordset(${JSON.stringify(records)}) as record (
      "occurrenceId" text, "scientificName" text, "observedOn" date,
      count integer, hectad text, monad text
    )
    on conflict (records_centre_id, occurrence_id) do update set
      scientific_name = excluded.scientific_name, observed_on = excluded.observed_on,
      count = excluded.count, hectad = excluded.hectad, monad = excluded.monad`);
}

/**
 * Adds the records in `csv` to the centre's, replacing those with the same `occurrenceID`. Throws
 * `CsvError` and stores nothing if any row is invalid or dated after `today`.
 */
export function importRecords(
  database: Database,
  { recordsCentreId, csv, today }: { recordsCentreId: string; csv: Uint8Array; today: LocalDate },
): Promise<ImportSummary> {
  return runTransaction(database, async (transaction) => {
    // Two uploads that hold the same ids in a different order would deadlock.
    await acquireTransactionLock(transaction, "recordsImport");
    const summary: ImportSummary = { recordCount: 0, scientificNames: new Set() };
    for await (const records of parseBatches(csv, today)) {
      await upsertRecords(transaction, recordsCentreId, records);
      summary.recordCount += records.length;
      for (const { scientificName } of records) summary.scientificNames.add(scientificName);
    }
    // With stale statistics the planner sorts every record of a square instead of using the index.
    await transaction.execute(sql`analyze centre_records`);
    return summary;
  });
}
