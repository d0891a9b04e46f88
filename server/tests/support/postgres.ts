import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";

import { Client, escapeIdentifier } from "pg";

import { describeError } from "../../src/describeError";

const SOCKET_DIRECTORY = process.platform === "darwin" ? "/tmp" : "/var/run/postgresql";

export interface TemporaryDatabase {
  databaseUrl: string;
  drop: () => Promise<void>;
}

/**
 * Returns `DATABASE_URL`, or else `glannau_dev` on the local socket, where Debian asks for no
 * password.
 */
export function getDevDatabaseUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL ||
    `postgresql://${user}@${encodeURIComponent(SOCKET_DIRECTORY)}/glannau_dev`
  );
}

/** `URL` cannot parse a socket address such as `postgresql://user@/name?host=/tmp`. */
function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/**
 * Runs a statement in the `postgres` database of the development server, and returns its row count.
 */
export async function runMaintenanceQuery(
  statement: string,
  values: unknown[] = [],
): Promise<number> {
  const client = new Client({
    connectionString: replaceDatabaseName(getDevDatabaseUrl(), "postgres"),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query(statement, values)).rowCount ?? 0;
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL: ${describeError(error)}\n` +
        "Start PostgreSQL 15 or later and give your user a role that can create databases:\n" +
        '  sudo -u postgres createuser --createdb "$USER"\n' +
        "Or set DATABASE_URL, such as postgresql://user:password@localhost/glannau_dev",
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

export function getDatabaseName(databaseUrl: string): string {
  return String(new Client(databaseUrl).database);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const name = getDatabaseName(getDevDatabaseUrl());
  const matchCount = await runMaintenanceQuery("select from pg_database where datname = $1", [
    name,
  ]);
  if (matchCount === 0) await runMaintenanceQuery(`create database ${escapeIdentifier(name)}`);
}

/** Ends the current role's connections to the database `name`, waiting up to 30 s for each. */
export async function terminateConnections(name: string): Promise<void> {
  await runMaintenanceQuery(
    "select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1 and usename = current_user",
    [name],
  );
}

/** Creates an empty database beside the development one. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `glannau_test_${randomBytes(8).toString("hex")}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    databaseUrl: replaceDatabaseName(getDevDatabaseUrl(), name),
    drop: async () => {
      // "with (force)" fails for an ordinary role while autovacuum is running.
      await terminateConnections(name);
      await runMaintenanceQuery(`drop database ${name}`);
    },
  };
}
