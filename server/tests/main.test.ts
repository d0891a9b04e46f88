import { once } from "node:events";
import { request as createRequest } from "node:http";

import { expect, it, onTestFinished, vi } from "vitest";

import { publishReportContent } from "./support/reportContent";
import { createReport } from "./support/reportFixtures";
import { startServerProcess } from "./support/serverProcess";
import { setUpTestServer } from "./support/testServer";

const api = setUpTestServer();

it("finishes a request in progress on SIGTERM, and then exits with code 0", async () => {
  await publishReportContent(api.database);
  const server = await startServerProcess(api.databaseUrl);
  onTestFinished(() => server.stop("SIGKILL"));
  const request = createRequest(`${server.url}/reports`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(request, "continue");

  const exitCode = server.stop("SIGTERM");
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 30_000);
  request.end(JSON.stringify(createReport({ observedAt: new Date().toISOString() })));

  const [response] = await once(request, "response");
  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});
