import AsyncStorage from "@react-native-async-storage/async-storage";

import { startConnectionWatch } from "@/network/connectionStore";
import { createDraft } from "@/reports/queue/transitions";
import { loadReports, startReportQueue } from "@/reports/reportLifecycle";
import { deleteAllReports, reportRepository, submitReport } from "@/reports/reportStore";

import { installTestServices } from "../support/services";
import { createPhoto, createValues } from "./factories";
import { createFakeServer } from "./fakeServer";

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
export const getReport = (localId) => reportRepository.findReport(localId);
export const getStatuses = (...localIds) => localIds.map((localId) => getReport(localId).status);

export async function submitNewReport(localId, overrides = {}) {
  const values = createValues(overrides);
  await submitReport(createDraft(localId, values, new Date()), values);
  await advanceTime();
}

export function writeStoredReport(report) {
  return AsyncStorage.setItem(
    `report:${report.localId}`,
    JSON.stringify({ version: 1, data: report }),
  );
}

/** Gives each test an empty store, a running queue, a fake server and fake timers at 08:41 UTC. */
export function setUpReportStore() {
  let subscriptions;
  const context = {
    services: undefined,
    server: undefined,
    async setConnected(isConnected) {
      context.services.network.setConnected(isConnected);
      await advanceTime();
    },
    createPhotoFiles(...photoIds) {
      const photos = photoIds.map(createPhoto);
      photos.forEach(({ localUri }) => context.services.files.contents.set(localUri, "JPEG"));
      return photos;
    },
    getFileNames: () => [...context.services.files.contents.keys()],
  };

  beforeEach(async () => {
    jest.useFakeTimers({
      now: new Date("2027-09-11T08:41:00Z"),
      doNotFake: ["queueMicrotask", "nextTick"],
    });
    context.server = createFakeServer();
    context.services = installTestServices({ fetch: context.server.fetch });
    await loadReports();
    subscriptions = [...startConnectionWatch(), ...startReportQueue()];
    await advanceTime();
  });

  afterEach(async () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await deleteAllReports();
    await advanceTime();
  });

  return context;
}
