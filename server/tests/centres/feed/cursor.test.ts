import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { createJpeg, postPhotos, submitReport } from "../../support/reportFixtures";
import { getServerIds, setUpFeed } from "./support";

const { api, readFeed, setClock } = setUpFeed();

it("pages through the reports once each, and then keeps its cursor", async () => {
  const serverIds = [];
  for (const second of [1, 2, 3]) {
    setClock(`2027-07-10T12:00:0${second}Z`);
    serverIds.push(await submitReport(api.server));
  }

  const first = await readFeed({ limit: 2 });
  const second = await readFeed({ limit: 2, after: first.nextCursor });
  const third = await readFeed({ limit: 2, after: second.nextCursor });

  expect([first, second, third].map(getServerIds)).toEqual([
    serverIds.slice(0, 2),
    serverIds.slice(2),
    [],
  ]);
  expect(third.nextCursor).toBe(second.nextCursor);
});

it("does not skip a new report after a restored backup rewinds the sequence", async () => {
  await submitReport(api.server);
  const { nextCursor } = await readFeed();
  await api.database.execute(sql`select setval('feed_positions', 1, false)`);

  const serverId = await submitReport(api.server);

  expect(getServerIds(await readFeed({ after: nextCursor }))).toEqual([serverId]);
});

it("does not repeat a report that is replayed", async () => {
  const localId = randomUUID();
  await submitReport(api.server, { localId });
  const { nextCursor } = await readFeed();

  await submitReport(api.server, { localId });

  expect((await readFeed({ after: nextCursor })).reports).toEqual([]);
});

it("does not repeat a report whose photo is uploaded again", async () => {
  const serverId = await submitReport(api.server, { photoIds: ["a"] });
  await postPhotos(api.server, serverId, { a: await createJpeg() });
  const { nextCursor } = await readFeed();

  await postPhotos(api.server, serverId, { a: await createJpeg() });

  expect((await readFeed({ after: nextCursor })).reports).toEqual([]);
});

it("gives a new revision again under the same serverId", async () => {
  const localId = randomUUID();
  const serverId = await submitReport(api.server, { localId });
  const { nextCursor } = await readFeed();

  await submitReport(api.server, { localId, revision: 2, count: 4 });

  expect((await readFeed({ after: nextCursor })).reports).toMatchObject([{ serverId, count: 4 }]);
});

it("refuses a malformed cursor", async () => {
  expect((await readFeed({ after: "abc" })).fields).toEqual({
    after: "Expected the nextCursor of an earlier response",
  });
});
