import { integer, pgTable, text, timestamp } from "drizzle-orm/pg-core";

import { bytea } from "../database/columns";

export const mediaFiles = pgTable("media_files", {
  /** The SHA-256 of `jpeg`, in hexadecimal. */
  key: text().primaryKey(),
  jpeg: bytea().notNull(),
  byteCount: integer().notNull(),
  uploadedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
