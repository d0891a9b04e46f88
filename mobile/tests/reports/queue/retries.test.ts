import { MINUTE_MS, SECOND_MS } from "@glannau/core/time/durations";

import { createErrorResponse, waitForAbort } from "../fakeServer";
import {
  advanceTime,
  getReport,
  getStatuses,
  setUpReportStore,
  submitNewReport,
} from "../storeSupport";

const context = setUpReportStore();

const createLoginPageResponse = () =>
  new Response("<h1>Sign in</h1>", { headers: { "content-type": "text/html" } });

/** Returns the minutes after submission at which a report is attempted, if every answer is `status`. */
async function getAttemptMinutes(status) {
  const startMs = Date.now();
  const minutes = [];
  context.server.fetch.mockImplementation(async () => {
    minutes.push((Date.now() - startMs) / MINUTE_MS);
    return createErrorResponse(status);
  });
  await submitNewReport("a");
  await advanceTime(70 * MINUTE_MS);
  return minutes;
}

it("replays the same localId and revision after a lost response", async () => {
  context.server.dropNextResponse();

  await submitNewReport("a");
  await advanceTime(MINUTE_MS);

  const [firstRequest, secondRequest] = context.server.postedReports;
  expect(secondRequest).toEqual(firstRequest);
  expect(getReport("a")).toMatchObject({ status: "sent", serverId: "server-a" });
});

it("retries after a Wi-Fi login page answers 200", async () => {
  context.server.fetch.mockResolvedValueOnce(createLoginPageResponse());

  await submitNewReport("a");
  expect(getReport("a")).toMatchObject({ status: "failed", error: "invalidResponse" });
  await advanceTime(MINUTE_MS);

  expect(getReport("a").status).toBe("sent");
});

it("sends C although A gets 422 and B hangs", async () => {
  context.server.fetch
    .mockResolvedValueOnce(
      createErrorResponse(422, "validationFailed", { observedAt: "dateTooOld" }),
    )
    .mockImplementationOnce(waitForAbort);

  for (const localId of ["a", "b", "c"]) await submitNewReport(localId);
  await advanceTime(30 * SECOND_MS);

  expect(getStatuses("a", "b", "c")).toEqual(["failed", "failed", "sent"]);
  expect([getReport("a").error, getReport("b").error]).toEqual(["dateTooOld", "timeout"]);
});

it.each([408, 429, 500])(
  "retries a %i after 1, 5 and 30 minutes, then every 30",
  async (status) => {
    await advanceTime(7 * SECOND_MS);

    expect(await getAttemptMinutes(status)).toEqual([0, 1, 6, 36, 66]);
  },
);

it.each([403, 413, 422])("retries a %i after 1, 5 and 30 minutes, then stops", async (status) => {
  expect(await getAttemptMinutes(status)).toEqual([0, 1, 6, 36]);
});

it.each([
  [503, "sent"],
  [422, "failed"],
])("leaves a report that got %i as %s on reconnect", async (httpStatus, expectedStatus) => {
  context.server.fetch.mockResolvedValueOnce(createErrorResponse(httpStatus));
  await submitNewReport("a");

  await context.setConnected(false);
  await context.setConnected(true);

  expect(getReport("a").status).toBe(expectedStatus);
});

it("does not wait an extra day when the clock is set back by one", async () => {
  context.server.fetch.mockResolvedValueOnce(createErrorResponse(500));
  await submitNewReport("a");

  jest.setSystemTime(new Date("2027-09-10T08:41:00Z"));
  await advanceTime(20 * SECOND_MS);

  expect(getReport("a").status).toBe("sent");
});
