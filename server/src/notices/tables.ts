import { pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const notices = pgTable("notices", {
  id: uuid().primaryKey().defaultRandom(),
  titleEn: text().notNull(),
  titleCy: text().notNull(),
  bodyEn: text().notNull(),
  bodyCy: text().notNull(),
  zoneId: text(),
  publishedAt: timestamp({ withTimezone: true }).notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  withdrawnAt: timestamp({ withTimezone: true }),
});
