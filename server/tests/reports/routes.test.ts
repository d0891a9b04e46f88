import { beforeEach, describe, expect, it } from "vitest";

import { reports } from "../../src/reports/tables";
import { createRectangle, publishReportContent } from "../support/reportContent";
import { createReport, getTestNow, postReport } from "../support/reportFixtures";
import { setUpTestServer } from "../support/testServer";

const api = setUpTestServer({ getNow: getTestNow });

function listReports() {
  return api.database.select().from(reports);
}

beforeEach(() => api.clearTables(reports));

describe("POST /reports before any content is published", () => {
  it("answers a retryable 503 and stores nothing", async () => {
    const response = await postReport(api.server, createReport());

    expect([response.statusCode, response.json().code]).toEqual([503, "unavailable"]);
    expect(await listReports()).toEqual([]);
  });
});

describe("POST /reports", () => {
  beforeEach(() => publishReportContent(api.database));

  it("stores the report and returns its serverId", async () => {
    const report = createReport({ notes: "Pup's mother'); DROP TABLE reports; --" });

    const response = await postReport(api.server, report);

    const [row] = await listReports();
    const { consent, ...storedFields } = report;
    expect(response.json()).toEqual({ serverId: row.serverId });
    expect(row).toMatchObject({
      ...storedFields,
      observedAt: new Date("2027-07-05T09:41:00Z"),
    });
  });

  it.each([
    ["inside Pembrokeshire", {}, "wwbic"],
    ["inside Gwynedd", { lat: 52.804, lon: -4.711 }, "cofnod"],
    ["at sea, nearest Gwynedd", { lat: 52.76, lon: -4.95 }, "cofnod"],
    ["of archaeology", { type: "archaeology", photoIds: ["a"] }, "rcahmw"],
  ])("routes a report %s", async (_name, overrides, expectedCentreId) => {
    await postReport(api.server, createReport(overrides));

    expect(await listReports()).toMatchObject([{ recordsCentreId: expectedCentreId }]);
  });

  it("routes by Areas that another instance has just published", async () => {
    await postReport(api.server, createReport());
    await api.clearTables(reports);
    const areas = [
      { id: "wales", recordsCentreId: "cofnod", polygon: createRectangle(-6, 51, -2, 54) },
    ];
    await publishReportContent((await api.createInstance()).database, { areas });

    await postReport(api.server, createReport());

    expect(await listReports()).toMatchObject([{ recordsCentreId: "cofnod" }]);
  });

  it("ignores a recordsCentreId sent by the client", async () => {
    await postReport(api.server, createReport({ recordsCentreId: "cofnod" }));

    expect(await listReports()).toMatchObject([{ recordsCentreId: "wwbic" }]);
  });

  it("returns the same serverId when the report is sent again after a lost response", async () => {
    const report = createReport();

    const first = await postReport(api.server, report);
    const second = await postReport(api.server, report);

    expect([second.statusCode, second.json()]).toEqual([200, first.json()]);
    expect(await listReports()).toHaveLength(1);
  });

  it("stores one row when two instances receive the report at once", async () => {
    const servers = [api.server, await api.createInstance()];
    const report = createReport();

    const responses = await Promise.all(
      [...servers, ...servers, ...servers].map((server) => postReport(server, report)),
    );

    const rows = await listReports();
    expect(rows).toHaveLength(1);
    expect(responses.map((response) => response.json().serverId)).toEqual(
      Array(6).fill(rows[0].serverId),
    );
  });

  it.each([[[1, 2, 3]], [[3, 1, 2]]])(
    "keeps revision 3 when revisions arrive as %j",
    async (revisions) => {
      const report = createReport();

      for (const revision of revisions) {
        await postReport(api.server, { ...report, revision, notes: `Edit ${revision}` });
      }

      expect(await listReports()).toMatchObject([{ revision: 3, notes: "Edit 3" }]);
    },
  );

  it("clears a field that a later revision omits", async () => {
    const report = createReport();
    await postReport(api.server, report);

    await postReport(api.server, { ...report, revision: 2, count: undefined });

    expect(await listReports()).toMatchObject([{ count: null }]);
  });

  it("routes a revision by its own position", async () => {
    const report = createReport();
    await postReport(api.server, report);

    await postReport(api.server, { ...report, revision: 2, lat: 52.804, lon: -4.711 });

    expect(await listReports()).toMatchObject([{ recordsCentreId: "cofnod" }]);
  });

  it.each([
    ["from a phone whose clock is 3 minutes fast", { observedAt: "2027-07-10T12:03:00Z" }],
    ["of a species that is not published", { speciesId: "great-auk" }],
    ["whose notes hold a null character", { notes: "a\0b" }],
  ])("accepts a report %s", async (_name, overrides) => {
    expect((await postReport(api.server, createReport(overrides))).statusCode).toBe(200);
  });

  it("names each invalid field, its code and its limit", async () => {
    const response = await postReport(
      api.server,
      createReport({ notes: "a".repeat(2001), lat: 52.48, lon: -1.9 }),
    );

    expect(response.statusCode).toBe(422);
    expect(response.json()).toEqual({
      code: "validationFailed",
      message:
        "notes must have at most 2000 characters; location must be within 20 km of the Welsh shoreline",
      fields: { notes: "notesTooLong", location: "locationOutsideCoast" },
    });
  });

  it("refuses JSON over 64 KB, naming the limit", async () => {
    const response = await postReport(api.server, createReport({ notes: "a".repeat(70_000) }));

    expect(response.statusCode).toBe(413);
    expect(response.json()).toEqual({
      code: "payloadTooLarge",
      message: "The body exceeds the limit of 64 KB",
    });
  });

  it.each(["{", "", "null", "[]"])("answers 422 to the body %j", async (payload) => {
    const response = await api.server.inject({
      method: "POST",
      url: "/reports",
      headers: { "content-type": "application/json" },
      payload,
    });

    expect([response.statusCode, response.json().code]).toEqual([422, "validationFailed"]);
  });
});
