import { MINUTE_MS, SECOND_MS } from "@glannau/core/time/durations";
import { AppState } from "react-native";

import { loadReports, processReportQueue, startReportQueue } from "@/reports/reportLifecycle";

import { createReport } from "../factories";
import {
  advanceTime,
  getReport,
  setUpReportStore,
  submitNewReport,
  writeStoredReport,
} from "../storeSupport";

const context = setUpReportStore();

it("keeps a report Queued offline, and uses no attempt", async () => {
  await context.setConnected(false);

  await submitNewReport("a");
  await advanceTime(2 * MINUTE_MS);

  expect(getReport("a")).toMatchObject({ status: "queued", attemptCount: 0 });
  expect(context.server.fetch).not.toHaveBeenCalled();
});

it("sends within 20 s of a reconnection that the OS did not announce", async () => {
  await context.setConnected(false);
  await submitNewReport("a");

  context.services.network.isConnected = async () => true;
  await advanceTime(20 * SECOND_MS);

  expect(getReport("a").status).toBe("sent");
});

it.each([
  ["at launch", () => startReportQueue().forEach((unsubscribe) => unsubscribe())],
  ["on foreground", () => AppState.addEventListener.mock.lastCall[1]("active")],
  ["in the background task", processReportQueue],
])("sends a stored report %s", async (_description, triggerQueue) => {
  await writeStoredReport(createReport());
  await loadReports();
  await advanceTime();
  expect(getReport("a").status).toBe("queued");

  await Promise.all([triggerQueue(), advanceTime()]);

  expect(getReport("a").status).toBe("sent");
});

it("queues a report again after a kill during its upload, and sends it once", async () => {
  await writeStoredReport(createReport({ status: "uploading" }));

  await loadReports();
  expect(getReport("a").status).toBe("queued");
  await advanceTime(MINUTE_MS);

  expect(getReport("a").status).toBe("sent");
  expect(context.server.getPostedValues("localId")).toEqual(["a"]);
});
