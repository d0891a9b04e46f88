import { beforeAll, beforeEach } from "vitest";

import { reports } from "../../../src/reports/tables";
import { publishReportContent } from "../../support/reportContent";
import { getAsCentre, getTestNow } from "../../support/reportFixtures";
import { setUpTestServer } from "../../support/testServer";

export function getServerIds(page) {
  return page.reports.map(({ serverId }) => serverId);
}

/** Gives each test a server with no reports, whose clock is `getTestNow()` until `setClock` is called. */
export function setUpFeed() {
  let now;
  const api = setUpTestServer({ getNow: () => now });

  async function readFeed(query = {}, recordsCentreId = "wwbic") {
    return (
      await getAsCentre(api, recordsCentreId, `/centre/reports?${new URLSearchParams(query)}`)
    ).json();
  }

  function setClock(isoTime) {
    now = new Date(isoTime);
  }

  beforeAll(() => publishReportContent(api.database));
  beforeEach(async () => {
    now = getTestNow();
    await api.clearTables(reports);
  });

  return { api, readFeed, setClock };
}
