import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { submitReport } from "../../support/reportFixtures";
import { setUpFeed } from "./support";

const { api, readFeed } = setUpFeed();

describe("a revision that moves a report to another centre", () => {
  const localId = randomUUID();
  let serverId;
  let cursor;

  beforeEach(async () => {
    serverId = await submitReport(api.server, { localId });
    cursor = (await readFeed()).nextCursor;
    await submitReport(api.server, { localId, revision: 2, lat: 52.804, lon: -4.711 });
  });

  it("reaches the new centre", async () => {
    expect(await readFeed({}, "cofnod")).toMatchObject({
      reports: [{ serverId }],
      transferredIds: [],
    });
  });

  it("is listed as transferred for the previous centre", async () => {
    expect(await readFeed({ after: cursor })).toMatchObject({
      reports: [],
      transferredIds: [serverId],
    });
  });

  it("is not listed for a centre that never had the report", async () => {
    expect((await readFeed({}, "rcahmw")).transferredIds).toEqual([]);
  });

  it("is undone by a revision that moves the report back", async () => {
    await submitReport(api.server, { localId, revision: 3 });

    expect(await readFeed({ after: cursor })).toMatchObject({
      reports: [{ serverId, revision: 3 }],
      transferredIds: [],
    });
  });
});
