import { date, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

/** Records uploaded by the centres. No position finer than 1 km, and no other column, is stored. */
export const centreRecords = pgTable(
  "centre_records",
  {
    recordsCentreId: text().notNull(),
    occurrenceId: text().notNull(),
    /** As returned by `normalizeScientificName`. */
    scientificName: text().notNull(),
    observedOn: date().notNull(),
    /** Null if not counted; 0 if the species was absent. */
    count: integer(),
    /** The grid reference of the 10 km square. */
    hectad: text().notNull(),
    /** The grid reference of the 1 km square; null if the record is coarser than that. */
    monad: text(),
  },
  (table) => [
    primaryKey({ columns: [table.recordsCentreId, table.occurrenceId] }),
    index("centre_records_nearby_index").on(
      table.scientificName,
      table.hectad,
      table.observedOn,
      table.occurrenceId,
    ),
  ],
);
