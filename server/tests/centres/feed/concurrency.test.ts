import { sql } from "drizzle-orm";
import { expect, it, vi } from "vitest";

import { runTransaction } from "../../../src/database/database";
import { acquireTransactionLock } from "../../../src/database/locks";
import { reports } from "../../../src/reports/tables";
import { createReportRow, submitReport } from "../../support/reportFixtures";
import { getServerIds, setUpFeed } from "./support";

const { api, readFeed } = setUpFeed();

async function countLockWaiters() {
  const { rowCount } = await api.database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
  );
  return rowCount;
}

it("does not skip a report that commits after a later one was read", async () => {
  const page = await runTransaction(api.database, async (transaction) => {
    await transaction.insert(reports).values(createReportRow({ notes: "Late commit" }));
    await submitReport(api.server, { notes: "Prompt commit" });
    return readFeed();
  });

  expect(page.reports).toMatchObject([{ notes: "Prompt commit" }]);
  expect((await readFeed({ after: page.nextCursor })).reports).toMatchObject([
    { notes: "Late commit" },
  ]);
});

it("waits while another reader is assigning positions", async () => {
  let pendingPage;

  await runTransaction(api.database, async (transaction) => {
    await acquireTransactionLock(transaction, "reportFeed");
    pendingPage = readFeed();

    await vi.waitFor(async () => expect(await countLockWaiters()).toBe(1), 30_000);
  });

  expect((await pendingPage).reports).toEqual([]);
});

it("gives every report once to each of three readers that poll during submissions", async () => {
  let isSubmitting = true;
  async function pollFeed() {
    const serverIds = [];
    let after = "0";
    for (;;) {
      const hasSubmissionEnded = !isSubmitting;
      const page = await readFeed({ after, limit: 7 });
      if (hasSubmissionEnded && page.reports.length === 0) return serverIds.sort();
      serverIds.push(...getServerIds(page));
      after = page.nextCursor;
    }
  }

  const readers = [pollFeed(), pollFeed(), pollFeed()];
  const serverIds = [];
  while (serverIds.length < 40) {
    serverIds.push(...(await Promise.all([submitReport(api.server), submitReport(api.server)])));
  }
  isSubmitting = false;

  expect(await Promise.all(readers)).toEqual(Array(3).fill(serverIds.sort()));
});
