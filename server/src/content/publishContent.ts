import type { Content } from "@glannau/core/content/content";
import { sql } from "drizzle-orm";

import { type Database, runTransaction, type Transaction } from "../database/database";
import { acquireTransactionLock } from "../database/locks";
import { HttpError } from "../http/httpError";
import { type ContentChange, diffContent } from "./diffContent";
import { readPublishedState } from "./publishedContent";
import { contentItems, publications } from "./tables";

/** At five parameters a row, this stays under PostgreSQL's limit of 65,535 a statement. */
const INSERT_BATCH_SIZE = 1000;

interface PublishOptions {
  now?: Date;
  /** If given, the publish is refused unless this is still the server's `updatedAt`. */
  expectedUpdatedAt?: string;
  canRemove?: boolean;
  isDryRun?: boolean;
}

interface PublishResult {
  updatedAt: string;
  changes: ContentChange[];
}

async function storeChanges(
  transaction: Transaction,
  changes: ContentChange[],
  updatedAt: Date,
): Promise<void> {
  const rows = changes.map(({ kind, type, id, item }) => ({
    type,
    id,
    data: item,
    isDeleted: kind === "removed",
    updatedAt,
  }));
  await transaction.insert(publications).values({ publishedAt: updatedAt });
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await transaction
      .insert(contentItems)
      .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
      .onConflictDoUpdate({
        target: [contentItems.type, contentItems.id],
        set: { data: sql`excluded.data`, isDeleted: sql`excluded.is_deleted`, updatedAt },
      });
  }
}

/**
 * Replaces the published content with `content`, which the caller has validated, in one
 * transaction.
 */
export function publishContent(
  database: Database,
  content: Content,
  { now = new Date(), expectedUpdatedAt, canRemove = true, isDryRun = false }: PublishOptions = {},
): Promise<PublishResult> {
  return runTransaction(database, async (transaction) => {
    await acquireTransactionLock(transaction, "contentPublish");
    const published = await readPublishedState(transaction);
    if (expectedUpdatedAt !== undefined && expectedUpdatedAt !== published.updatedAt) {
      throw new HttpError(
        409,
        "outdatedCopy",
        `The content was last published at ${published.updatedAt}, not ${expectedUpdatedAt}. Pull it, then publish again.`,
      );
    }

    const changes = diffContent(published.content, content);
    if (isDryRun || changes.length === 0) return { updatedAt: published.updatedAt, changes };

    const removalCount = changes.filter(({ kind }) => kind === "removed").length;
    if (removalCount > 0 && !canRemove) {
      throw new HttpError(
        409,
        "removalsNotConfirmed",
        `canRemove is false, and the publish removes items (count: ${removalCount})`,
      );
    }

    // Phones ask for rows later than their last updatedAt, so it must rise even if the clock does not.
    const updatedAt = new Date(Math.max(now.getTime(), Date.parse(published.updatedAt) + 1));
    await storeChanges(transaction, changes, updatedAt);
    return { updatedAt: updatedAt.toISOString(), changes };
  });
}
