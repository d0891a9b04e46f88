import type { PgTable } from "drizzle-orm/pg-core";
import type { FastifyInstance } from "fastify";
import { afterAll, beforeAll } from "vitest";

import { createToken, type TokenGrant } from "../../src/auth/tokens";
import { createServer, type ServerOptions } from "../../src/createServer";
import { createTemporaryDatabase, type TemporaryDatabase } from "./postgres";

/** Runs the production server on a temporary database for the tests of one file. */
export function setUpTestServer(options: Partial<ServerOptions> = {}) {
  let temporaryDatabase: TemporaryDatabase;
  const instances: FastifyInstance[] = [];

  /** Returns another server on the same database. */
  async function createInstance(overrides: Partial<ServerOptions> = {}) {
    const { databaseUrl } = temporaryDatabase;
    const instance = await createServer({
      databaseUrl,
      rateLimitPerMinute: 1_000_000,
      ...options,
      ...overrides,
    });
    instances.push(instance);
    return instance;
  }

  async function createHeaders(grant: TokenGrant) {
    return { authorization: `Bearer ${await createToken(instances[0].database, grant)}` };
  }

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    await createInstance();
  });

  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.close()));
    await temporaryDatabase?.drop();
  });

  return {
    get server() {
      return instances[0];
    },
    get database() {
      return instances[0].database;
    },
    get databaseUrl() {
      return temporaryDatabase.databaseUrl;
    },
    createInstance,
    createEditorHeaders: () => createHeaders({ role: "editor" }),
    createCentreHeaders: (recordsCentreId: string) =>
      createHeaders({ role: "centre", recordsCentreId }),
    async clearTables(...tables: PgTable[]) {
      for (const table of tables) await instances[0].database.delete(table);
    },
  };
}

export type TestApi = ReturnType<typeof setUpTestServer>;
