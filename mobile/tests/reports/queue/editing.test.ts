import { MINUTE_MS } from "@glannau/core/time/durations";

import { pauseUpload, saveDraft, submitReport } from "@/reports/reportStore";

import { createValues } from "../factories";
import { advanceTime, getReport, setUpReportStore, submitNewReport } from "../storeSupport";

const context = setUpReportStore();

async function startOfflineEdit() {
  await context.setConnected(false);
  await submitNewReport("a", { notes: "Original" });
  const baseReport = getReport("a");
  const closeForm = pauseUpload("a");
  await saveDraft(baseReport, createValues({ notes: "Half ty" }));
  await context.setConnected(true);
  return { baseReport, closeForm };
}

it("sends only the finished edit of a Queued report", async () => {
  const { baseReport } = await startOfflineEdit();

  await submitReport(baseReport, createValues({ notes: "Finished" }));
  await advanceTime();

  expect(context.server.getPostedValues("notes")).toEqual(["Finished"]);
});

it("sends the submitted values when the form closes without submitting", async () => {
  const { closeForm } = await startOfflineEdit();

  closeForm();
  await advanceTime();

  expect(context.server.getPostedValues("notes")).toEqual(["Original"]);
});

it("sends the submitted values if the form stays open for 15 minutes, and the edit afterwards", async () => {
  const { baseReport } = await startOfflineEdit();

  await advanceTime(15 * MINUTE_MS);
  await submitReport(baseReport, createValues({ notes: "Finished" }));
  await advanceTime();

  expect(context.server.getPostedValues("notes")).toEqual(["Original", "Finished"]);
  expect(context.server.getPostedValues("revision")).toEqual([1, 2]);
});

it("sends an edit after a lost response as revision 2 of the same report", async () => {
  context.server.dropNextResponse();
  await submitNewReport("a");

  await submitReport(getReport("a"), createValues({ count: 4 }));
  await advanceTime();

  expect(context.server.postedReports[1]).toMatchObject({ localId: "a", revision: 2, count: 4 });
  expect(getReport("a")).toMatchObject({ status: "sent", attemptCount: 0 });
});

it("does not take the response to revision 1 for an edit submitted during that upload", async () => {
  const sendResponse = context.server.delayNextResponse();
  await submitNewReport("a", { photos: context.createPhotoFiles("removed") });

  await submitReport(getReport("a"), createValues({ photos: context.createPhotoFiles("added") }));
  sendResponse();
  await advanceTime();

  expect(context.server.getPostedValues("revision")).toEqual([1, 2]);
  expect(context.server.postedPhotoIds).toEqual(["added"]);
  expect(getReport("a").status).toBe("sent");
});
