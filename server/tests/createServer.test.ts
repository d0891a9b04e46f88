import { DrizzleQueryError, sql } from "drizzle-orm";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";

import { publishReportContent } from "./support/reportContent";
import { createReport, getTestNow, postReport } from "./support/reportFixtures";
import { setUpTestServer } from "./support/testServer";

const api = setUpTestServer({ getNow: getTestNow });

async function createLoggedServer() {
  const logLines = [];
  const server = await api.createInstance({ logStream: { write: (line) => logLines.push(line) } });
  return { server, logLines };
}

async function rejectAllInserts() {
  await api.database.execute(sql`alter table reports add constraint reject_all check (false)`);
  onTestFinished(() =>
    api.database.execute(sql`alter table reports drop constraint reject_all`).execute(),
  );
}

beforeAll(() => publishReportContent(api.database));

describe("errors", () => {
  it.each([
    ["/missing", 404, "notFound"],
    ["/centre/reports/%ZZ/photos/a", 422, "validationFailed"],
  ])("answers GET %s with %d %s", async (url, statusCode, code) => {
    const response = await api.server.inject(url);

    expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
  });

  it("hides the cause of a failed query from the client", async () => {
    await rejectAllInserts();

    const response = await postReport(api.server, createReport());

    expect([response.statusCode, response.json()]).toEqual([
      500,
      { code: "internalError", message: "Internal server error" },
    ]);
  });
});

describe("the log", () => {
  it("has one line for a request, with the route pattern and no position or address", async () => {
    const { server, logLines } = await createLoggedServer();

    await server.inject("/records?speciesId=puffin&lat=51.73&lon=-5.25");

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: "GET", route: "/records" }, res: { statusCode: 200 } },
    ]);
    expect(logLines.join()).not.toMatch(/51\.73|127\.0\.0\.1/);
  });

  it.each([
    ["token", { url: "/centre/reports", headers: { authorization: "Bearer secret" } }],
    ["unknown URL", { url: "/secret" }],
  ])("holds no %s", async (_name, request) => {
    const { server, logLines } = await createLoggedServer();

    await server.inject(request);

    expect(logLines).toHaveLength(1);
    expect(logLines.join()).not.toContain("secret");
  });

  it("gives the cause of a failed query without its parameters", async () => {
    const { server, logLines } = await createLoggedServer();
    await rejectAllInserts();

    await postReport(server, createReport({ notes: "Seen\n    at the cave" }));

    expect(logLines.join()).toContain("SQLSTATE 23514");
    expect(logLines.join()).not.toMatch(/Test Recorder|example\.org|51\.7325|cave/);
  });

  it("holds no parameter of a failed query that a plugin logs", async () => {
    const { server, logLines } = await createLoggedServer();

    server.log.error(new DrizzleQueryError("select $1", ["secret"], new Error("Connection lost")));

    expect(logLines.join()).toContain("Connection lost");
    expect(logLines.join()).not.toContain("secret");
  });
});

describe("the rate limit", () => {
  async function getStatusCodes(server, url, forwardedAddresses) {
    const statusCodes = [];
    for (const address of forwardedAddresses) {
      statusCodes.push(
        (await server.inject({ url, headers: { "x-forwarded-for": address } })).statusCode,
      );
    }
    return statusCodes;
  }

  it("answers 429 with Retry-After", async () => {
    const server = await api.createInstance({ rateLimitPerMinute: 1 });
    await postReport(server, {});

    const response = await postReport(server, {});

    expect([response.statusCode, response.json().code]).toEqual([429, "rateLimited"]);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  it("ignores X-Forwarded-For by default", async () => {
    const server = await api.createInstance({ rateLimitPerMinute: 1 });

    expect(await getStatusCodes(server, "/centre/reports", ["192.0.2.1", "192.0.2.2"])).toEqual([
      401, 429,
    ]);
  });

  it("counts each client of a trusted proxy separately", async () => {
    const server = await api.createInstance({ rateLimitPerMinute: 1, trustProxy: "127.0.0.1" });

    expect(
      await getStatusCodes(server, "/centre/reports", ["192.0.2.1", "192.0.2.2", "192.0.2.1"]),
    ).toEqual([401, 401, 429]);
  });

  it("exempts the health check", async () => {
    const server = await api.createInstance({ rateLimitPerMinute: 1 });

    expect(await getStatusCodes(server, "/health", ["192.0.2.1", "192.0.2.1"])).toEqual([200, 200]);
  });
});

describe("GET /openapi.json", () => {
  it("describes the report's fields from its schema", async () => {
    const { paths } = (await api.server.inject("/openapi.json")).json();

    const { schema } = paths["/reports"].post.requestBody.content["application/json"];
    expect(schema.properties.notes).toMatchObject({ type: "string", maxLength: 2000 });
  });

  it("says which token a route needs", async () => {
    const { paths } = (await api.server.inject("/openapi.json")).json();

    expect(paths["/centre/records"].post.security).toEqual([{ centreToken: [] }]);
  });
});
