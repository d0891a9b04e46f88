import { SECOND_MS } from "@glannau/core/time/durations";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import { Pool } from "pg";

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

/**
 * Opens a connection pool; close it with `database.$client.end()`. A connection that is lost, as
 * when PostgreSQL restarts, is passed to `onConnectionError` and replaced on the next query.
 */
export function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An "error" event with no listener ends the process. The pool listens to idle clients only.
  pool.on("error", onConnectionError);
  pool.on("acquire", (client) => client.on("error", onConnectionError));
  pool.on("release", (_error, client) => client.off("error", onConnectionError));
  return drizzle(pool, DRIZZLE_CONFIG);
}

/**
 * Use instead of `database.transaction`, which never returns its connection to the pool if BEGIN
 * fails.
 */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_CONFIG).transaction(runQueries, config);
  } finally {
    client.release();
  }
}
