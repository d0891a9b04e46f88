import { MINUTE_MS } from "@glannau/core/time/durations";

import { retryReport } from "@/reports/reportStore";

import { createPhoto } from "../factories";
import { createErrorResponse, createJsonResponse } from "../fakeServer";
import { advanceTime, getReport, setUpReportStore, submitNewReport } from "../storeSupport";

const context = setUpReportStore();

async function failSecondPhoto() {
  const { fetch, handleRequest } = context.server;
  fetch
    .mockImplementationOnce(handleRequest)
    .mockImplementationOnce(handleRequest)
    .mockResolvedValueOnce(createErrorResponse(500));
  await submitNewReport("a", { photos: context.createPhotoFiles("p1", "p2", "p3") });
}

it("stores each of three photos once when the second gets a 500 and the user retries", async () => {
  await failSecondPhoto();
  expect(getReport("a")).toMatchObject({ status: "failed", error: "serverError" });

  await retryReport("a");
  await advanceTime();

  expect(getReport("a").status).toBe("sent");
  expect(context.server.postedPhotoIds).toEqual(["p1", "p2", "p3"]);
});

it("sends every photo again if the retry gets another serverId", async () => {
  await failSecondPhoto();
  context.server.fetch.mockResolvedValueOnce(createJsonResponse({ serverId: "restored" }));

  await advanceTime(MINUTE_MS);

  expect(context.server.postedPhotoIds).toEqual(["p1", "p1", "p2", "p3"]);
});

it("fails a report if a 200 does not acknowledge its photo", async () => {
  const { fetch, handleRequest } = context.server;
  fetch
    .mockImplementationOnce(handleRequest)
    .mockResolvedValueOnce(createJsonResponse({ photoIds: [] }));

  await submitNewReport("a", { photos: context.createPhotoFiles("p1") });

  expect(getReport("a")).toMatchObject({ status: "failed", error: "invalidResponse" });
});

it("fails a report with photoMissing if its photo has no file", async () => {
  await submitNewReport("a", { photos: [createPhoto("p1")] });

  expect(getReport("a")).toMatchObject({ status: "failed", error: "photoMissing" });
});
