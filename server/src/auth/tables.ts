import { sql } from "drizzle-orm";
import { check, integer, pgTable, text, timestamp } from "drizzle-orm/pg-core";

export const tokens = pgTable(
  "tokens",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** The SHA-256 of the token, in hexadecimal. */
    hash: text().notNull().unique(),
    role: text({ enum: ["editor", "centre"] }).notNull(),
    recordsCentreId: text(),
    label: text().notNull().default(""),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    revokedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    check(
      "tokens_centre_check",
      sql`(${table.role} = 'centre') = (${table.recordsCentreId} is not null)`,
    ),
  ],
);
