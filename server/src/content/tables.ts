import type { AnyContentItem } from "@glannau/core/content/collections";
import type { ContentType } from "@glannau/core/content/content";
import { boolean, json, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";

/** One row for each publish that changed something. */
export const publications = pgTable("publications", {
  publishedAt: timestamp({ withTimezone: true, precision: 3 }).primaryKey(),
});

export const contentItems = pgTable(
  "content_items",
  {
    type: text().$type<ContentType>().notNull(),
    id: text().notNull(),
    /** `json`, because `jsonb` reorders keys and items are compared as text. */
    data: json().$type<AnyContentItem>().notNull(),
    /** A removed item stays as a tombstone, with its last `data`. */
    isDeleted: boolean().notNull(),
    updatedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

export type ContentRow = typeof contentItems.$inferSelect;
