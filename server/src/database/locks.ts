import { sql } from "drizzle-orm";

import type { Transaction } from "./database";

const ADVISORY_LOCK_KEYS = { migration: 1, contentPublish: 2, reportFeed: 3, recordsImport: 4 };

/**
 * Waits for the advisory lock `name`, across all instances, and holds it until `transaction` ends.
 */
export async function acquireTransactionLock(
  transaction: Transaction,
  name: keyof typeof ADVISORY_LOCK_KEYS,
): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS[name]})`);
}
