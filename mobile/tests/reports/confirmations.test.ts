import { confirmDeletion } from "@/reports/confirmations";
import { loadReports } from "@/reports/reportLifecycle";
import { retryReport, submitReport } from "@/reports/reportStore";

import { createValues } from "./factories";
import { getReport, setUpReportStore, submitNewReport } from "./storeSupport";

const ATTEMPTED_MESSAGE =
  "We’ll stop trying to send it. Anything that has already reached our server stays there.";

const context = setUpReportStore();

async function getDeletionMessage(localId) {
  await confirmDeletion(getReport(localId));
  return context.services.dialogs.requestConfirmation.mock.lastCall[0].message;
}

it("says that a report submitted offline has not been sent", async () => {
  await context.setConnected(false);
  await submitNewReport("a");

  expect(await getDeletionMessage("a")).toBe("It hasn’t been sent, and you can’t get it back.");
});

it("says that deleting a Sent report removes only the local copy", async () => {
  await submitNewReport("a");

  expect(await getDeletionMessage("a")).toMatch(/^This removes only the copy on your phone/);
});

it.each([
  ["Retry", () => retryReport("a")],
  ["an edit", () => submitReport(getReport("a"), createValues({ count: 4 }))],
])(
  "says that the server may hold a report after a lost response and %s",
  async (_name, requeueReport) => {
    context.server.dropNextResponse();
    await submitNewReport("a");
    await context.setConnected(false);

    await requeueReport();

    expect(await getDeletionMessage("a")).toBe(ATTEMPTED_MESSAGE);
  },
);

it("says that the server may hold a report after a kill during its upload", async () => {
  const sendResponse = context.server.delayNextResponse();
  await submitNewReport("a");

  await loadReports();
  const message = await getDeletionMessage("a");
  sendResponse();

  expect(message).toBe(ATTEMPTED_MESSAGE);
});
