import AsyncStorage from "@react-native-async-storage/async-storage";

import { recoverPendingPhotos, storePhotos } from "@/reports/form/photoFiles";
import { createDraft } from "@/reports/queue/transitions";
import { getFormValues } from "@/reports/report";
import { loadReports } from "@/reports/reportLifecycle";
import {
  deleteAllReports,
  discardEdit,
  getReports,
  reportRepository,
  saveDraft,
  submitReport,
} from "@/reports/reportStore";

import { createReport, createValues } from "./factories";
import { getReport, setUpReportStore, submitNewReport, writeStoredReport } from "./storeSupport";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const context = setUpReportStore();
const createEmptyDraft = (localId = "a") => createDraft(localId, createValues(), new Date());
const createSources = (count) =>
  Array.from({ length: count }, (_, index) => ({ uri: `file:///cache/${index}.heic` }));

beforeEach(() => context.setConnected(false));

describe("storage", () => {
  it("opens every field of a report stored in format version 1", async () => {
    const data = `{"localId":"a","serverId":"s","type":"archaeology","siteId":"albion","isUnidentified":false,
      "observedAt":"2027-09-09T15:20:00.000Z","lat":51.73,"lon":-5.23,"accuracyM":8,"count":1,"condition":"exposed",
      "notes":"Llŷn","photos":[{"photoId":"p1","localUri":"report-photos/p1.jpg","remoteKey":"s/p1"}],
      "contactName":"Test Recorder","contactEmail":"recorder@example.org","consent":true,"status":"failed",
      "error":"timeout","revision":2,"attemptCount":1,"hasUploadStarted":true,"nextAttemptAt":"2027-09-11T08:42:00.000Z",
      "editedAt":"2027-09-09T15:25:00.000Z"}`;
    await AsyncStorage.setItem("report:a", `{"version":1,"data":${data}}`);

    await loadReports();

    expect(getReports()).toEqual([JSON.parse(data)]);
  });

  it("holds every field and photo of a half-filled, invalid form after a kill", async () => {
    const values = createValues({
      lat: undefined,
      lon: undefined,
      count: 0,
      notes: "Pup on the ",
      contactEmail: "recorder@",
      consent: false,
      photos: context.createPhotoFiles("p1"),
    });
    await saveDraft(createEmptyDraft(), values);

    await loadReports();

    expect(getReport("a").status).toBe("draft");
    expect(getFormValues(getReport("a"))).toEqual(values);
    expect(context.getFileNames()).toEqual(["report-photos/p1.jpg"]);
  });

  it("loads the other reports when one is corrupt, and keeps its value and photos", async () => {
    await AsyncStorage.setItem("report:a", '{"version":1,"da');
    context.createPhotoFiles("p1");
    await writeStoredReport(createReport({ localId: "b" }));

    await loadReports();
    await context.setConnected(true);

    expect(getReports()).toMatchObject([{ localId: "b", status: "sent" }]);
    expect(reportRepository.state.unreadableCount).toBe(1);
    expect(await AsyncStorage.getItem("report:a")).toBe('{"version":1,"da');
    expect(context.getFileNames()).toEqual(["report-photos/p1.jpg"]);
  });

  it("loads a report at the next launch after its read fails", async () => {
    await writeStoredReport(createReport({ localId: "a" }));
    await writeStoredReport(createReport({ localId: "b" }));
    AsyncStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));

    await loadReports();
    expect(getReports()).toMatchObject([{ localId: "b" }]);
    await loadReports();

    expect(getReports()).toMatchObject([{ localId: "a" }, { localId: "b" }]);
  });

  it("rejects, and queues nothing, if storage is full at Submit", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("Storage is full"));

    await expect(submitNewReport("a")).rejects.toThrow("Storage is full");
    expect(getReports()).toEqual([]);
  });

  it("clears unreadable reports too, and no other key", async () => {
    await AsyncStorage.multiSet([
      ["report:a", "corrupt"],
      ["preferences", "{}"],
    ]);

    await deleteAllReports();

    expect(await AsyncStorage.getAllKeys()).toEqual(["preferences"]);
  });
});

describe("edits", () => {
  it("ignores an autosave that arrives after Submit", async () => {
    const draft = createEmptyDraft();
    await submitReport(draft, createValues());

    await saveDraft(draft, createValues({ accuracyM: 5 }));

    expect(getReport("a").status).toBe("queued");
    expect(getFormValues(getReport("a")).accuracyM).toBe(8);
  });

  it("keeps both the Queued report and its unfinished edit after a kill", async () => {
    await submitNewReport("a", { notes: "Original" });
    await saveDraft(getReport("a"), createValues({ notes: "Half ty" }));

    await loadReports();

    expect(getReport("a")).toMatchObject({ status: "queued", notes: "Original" });
    expect(getFormValues(getReport("a")).notes).toBe("Half ty");
  });

  it("drops a field that an edit cleared", async () => {
    await submitNewReport("a");
    const { accuracyM, ...pinnedValues } = createValues();

    await submitReport(getReport("a"), pinnedValues);

    expect(getReport("a")).not.toHaveProperty("accuracyM");
  });

  it.each([
    ["discarded", discardEdit, "report-photos/original.jpg"],
    ["submitted", submitReport, "report-photos/added.jpg"],
  ])(
    "deletes only the unused file once a photo swap is %s",
    async (_description, finishEdit, expectedName) => {
      await submitNewReport("a", { photos: context.createPhotoFiles("original") });
      const values = createValues({ photos: context.createPhotoFiles("added") });
      await saveDraft(getReport("a"), values);

      await finishEdit(getReport("a"), values);

      expect(context.getFileNames()).toEqual([expectedName]);
    },
  );
});

describe("photo files", () => {
  it("moves a 2048 px JPEG out of the cache, under a name relative to the documents directory", async () => {
    const { photos } = await storePhotos(createSources(1), 0);

    expect(context.services.photos.encodeJpeg).toHaveBeenCalledWith("file:///cache/0.heic", 2048);
    expect(photos[0].localUri).toBe(`report-photos/${photos[0].photoId}.jpg`);
    expect(context.services.files.moveFile).toHaveBeenCalledWith(
      "file:///cache/0.heic.encoded.jpg",
      photos[0].localUri,
    );
  });

  it("uploads a queued photo after a relaunch, with no absolute path stored", async () => {
    const { photos } = await storePhotos(createSources(1), 0);
    await submitNewReport("a", { photos });

    await loadReports();
    await context.setConnected(true);

    expect(await AsyncStorage.getItem("report:a")).not.toContain("file:");
    expect(context.server.postedPhotoIds).toEqual([photos[0].photoId]);
  });

  it("takes two of four picked photos when three are attached", async () => {
    const { photos } = await storePhotos(createSources(4), 3);

    expect(photos).toHaveLength(2);
  });

  it("keeps the other photos when one cannot be decoded", async () => {
    context.services.photos.encodeJpeg.mockRejectedValueOnce(new Error("Not an image"));

    const { photos, hasFailure } = await storePhotos(createSources(3), 0);

    expect([photos.length, hasFailure]).toEqual([2, true]);
  });

  it("deletes a file that no report uses at launch", async () => {
    const [usedPhoto] = context.createPhotoFiles("used", "unused");
    await writeStoredReport(createReport({ photos: [usedPhoto] }));

    await loadReports();

    expect(context.getFileNames()).toEqual(["report-photos/used.jpg"]);
  });

  it("attaches photos picked after Android destroyed the activity to the latest draft", async () => {
    await writeStoredReport(
      createReport({ localId: "a", status: "draft", editedAt: "2027-09-11T08:40:00.000Z" }),
    );
    await writeStoredReport(
      createReport({ localId: "b", status: "draft", editedAt: "2027-09-10T08:40:00.000Z" }),
    );
    await loadReports();
    context.services.photos.getPendingPhotos.mockResolvedValueOnce(createSources(2));

    await recoverPendingPhotos();

    expect([getReport("a").photos.length, getReport("b").photos.length]).toEqual([2, 0]);
  });
});
