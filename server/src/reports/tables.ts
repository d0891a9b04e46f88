import type { ReportType, SiteCondition } from "@glannau/core/reports/report";
import { sql } from "drizzle-orm";
import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

import { bytea } from "../database/columns";

export const feedPositions = pgSequence("feed_positions");

export const reports = pgTable(
  "reports",
  {
    serverId: uuid().primaryKey().defaultRandom(),
    /** Whoever knows it can revise the report, so it is never sent to a centre. */
    localId: uuid().notNull().unique("reports_local_id_unique"),
    revision: integer().notNull(),
    recordsCentreId: text().notNull(),
    /** The other centres that earlier revisions were routed to. */
    formerCentreIds: text().array().notNull().default([]),
    type: text().$type<ReportType>().notNull(),
    speciesId: text(),
    siteId: text(),
    observedAt: timestamp({ withTimezone: true }).notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    accuracyM: doublePrecision(),
    count: integer(),
    condition: text().$type<SiteCondition>(),
    notes: text().notNull(),
    /** The photos that the report declares, whether or not they have arrived. */
    photoIds: text().array().notNull(),
    /** Both contact columns are null once erased. */
    contactName: text(),
    contactEmail: text(),
    /** When this revision arrived. */
    receivedAt: timestamp({ withTimezone: true }).notNull(),
    /** Null after each change, until `assignFeedPositions` next runs. */
    feedPosition: bigint({ mode: "number" }),
  },
  (table) => [
    index("reports_feed_index").on(table.recordsCentreId, table.feedPosition),
    index("reports_transferred_index")
      .on(table.serverId)
      .where(sql`former_centre_ids <> '{}'`),
  ],
);

export const reportPhotos = pgTable(
  "report_photos",
  {
    serverId: uuid()
      .notNull()
      .references(() => reports.serverId, { onDelete: "cascade" }),
    photoId: text().notNull(),
    jpeg: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.serverId, table.photoId] })],
);
