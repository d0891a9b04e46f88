import { fileURLToPath } from "node:url";

import { migrate } from "drizzle-orm/node-postgres/migrator";

import { type Database, runTransaction } from "./database";
import { acquireTransactionLock } from "./locks";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/**
 * Applies pending migrations. drizzle takes no lock, so a second connection holds one meanwhile.
 */
export async function migrateDatabase(database: Database): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await acquireTransactionLock(transaction, "migration");
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
