import { MINUTE_MS } from "@glannau/core/time/durations";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { deleteAllReports, deleteReport, getReports } from "@/reports/reportStore";

import { advanceTime, setUpReportStore, submitNewReport } from "../storeSupport";

const context = setUpReportStore();

it("posts only B, and removes A's files, when A is deleted offline", async () => {
  await context.setConnected(false);
  await submitNewReport("a", { photos: context.createPhotoFiles("p1") });
  await submitNewReport("b", { photos: context.createPhotoFiles("p2") });

  await deleteReport("a");
  await context.setConnected(true);

  expect(context.server.getPostedValues("localId")).toEqual(["b"]);
  expect(context.getFileNames()).toEqual(["report-photos/p2.jpg"]);
});

it.each([
  ["a deletion", () => deleteReport("a")],
  ["clearing all data", deleteAllReports],
])("sends and stores nothing more after %s during an upload", async (_description, deleteData) => {
  const sendResponse = context.server.delayNextResponse();
  await submitNewReport("a", { photos: context.createPhotoFiles("p1") });

  await deleteData();
  sendResponse();
  await advanceTime(MINUTE_MS);

  expect(context.server.fetch.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
  expect([getReports(), await AsyncStorage.getAllKeys(), context.getFileNames()]).toEqual([
    [],
    [],
    [],
  ]);
});
