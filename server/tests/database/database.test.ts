import { sql } from "drizzle-orm";
import { expect, it, onTestFinished, vi } from "vitest";

import { createServer } from "../../src/createServer";
import { runTransaction } from "../../src/database/database";
import { describeError } from "../../src/describeError";
import { reports } from "../../src/reports/tables";
import {
  createTemporaryDatabase,
  getDatabaseName,
  runMaintenanceQuery,
  terminateConnections,
} from "../support/postgres";
import { publishReportContent } from "../support/reportContent";
import { createReport, getTestNow, postReport } from "../support/reportFixtures";
import { setUpTestServer } from "../support/testServer";

const api = setUpTestServer({ getNow: getTestNow });

function setConnectionsAllowed(isAllowed) {
  return runMaintenanceQuery(
    `alter database ${getDatabaseName(api.databaseUrl)} allow_connections ${isAllowed}`,
  );
}

async function getStatusCodes() {
  const health = await api.server.inject("/health");
  const report = await postReport(api.server, createReport());
  return { health: health.statusCode, report: report.statusCode };
}

it("fails retryably while the database is down, and recovers when it is back", async () => {
  await publishReportContent(api.database);
  await getStatusCodes();

  await setConnectionsAllowed(false);
  await terminateConnections(getDatabaseName(api.databaseUrl));
  const duringOutage = await getStatusCodes();
  await setConnectionsAllowed(true);

  expect(duringOutage).toEqual({ health: 503, report: 500 });
  expect(await getStatusCodes()).toEqual({ health: 200, report: 200 });
});

it("frees the pool slot of a connection that is lost inside a transaction", async () => {
  const transaction = runTransaction(api.database, async (queries) => {
    await terminateConnections(getDatabaseName(api.databaseUrl));
    await queries.execute(sql`select pg_sleep(30)`);
  });

  await expect(transaction).rejects.toThrow();
  // The timeout is below the pool's 10 s idle timeout, which also removes connections.
  await vi.waitFor(() => expect(api.database.$client.totalCount).toBe(0), 8000);
});

it("describes a data exception without the value that PostgreSQL quotes", async () => {
  const query = api.database.execute(sql`select ${"recorder@example.org"}::integer`);

  expect(await query.catch(describeError)).toBe("data exception (SQLSTATE 22P02)");
});

it("migrates an empty database when four instances start at once", async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);

  const servers = await Promise.all([1, 2, 3, 4].map(() => createServer({ databaseUrl })));
  onTestFinished(() => Promise.all(servers.map((server) => server.close())));

  expect(await Promise.all(servers.map(({ database }) => database.$count(reports)))).toEqual([
    0, 0, 0, 0,
  ]);
});
