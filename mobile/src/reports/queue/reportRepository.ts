import { proxy, ref } from "valtio";

import { logFailure } from "@/logging/logFailure";
import { getServices } from "@/services/services";
import { createSerialQueue } from "@/storage/serialQueue";

import { PHOTO_DIRECTORY, type Report } from "../report";
import { requeueInterruptedUpload } from "./transitions";

interface StoredReports {
  reports: readonly Report[];
  /** The number of stored reports that could not be read. They are left as they are. */
  unreadableCount: number;
}

export interface ReportStorage {
  readAll(): Promise<StoredReports>;
  write(report: Report): Promise<void>;
  remove(localId: string): Promise<void>;
  removeAll(): Promise<void>;
}

export type Transition = (report: Report) => Report;

function getPhotoNames(report: Report | undefined): string[] {
  const photos = [...(report?.photos ?? []), ...(report?.pendingEdit?.photos ?? [])];
  return photos.map(({ localUri }) => localUri);
}

/** Never rejects: a file that remains is deleted by the next `loadReports`. */
async function deleteUnusedPhotos(names: string[], usedNames: string[]): Promise<void> {
  const unusedNames = new Set(names);
  usedNames.forEach((name) => unusedNames.delete(name));
  try {
    for (const name of unusedNames) await getServices().files.deleteFile(name);
  } catch (error) {
    logFailure("delete unused report photos", error);
  }
}

/**
 * The reports in memory, in storage, and their photo files. Operations run one at a time, so each
 * transition sees the result of the previous one.
 */
export class ReportRepository {
  /** A valtio proxy. `reports` is replaced on each change, never mutated. */
  readonly state = proxy<StoredReports>({ reports: ref([]), unreadableCount: 0 });
  private readonly enqueueTask = createSerialQueue();
  private readonly storage: ReportStorage;

  constructor(storage: ReportStorage) {
    this.storage = storage;
  }

  findReport(localId: string): Report | undefined {
    return this.state.reports.find((report) => report.localId === localId);
  }

  loadReports(): Promise<void> {
    return this.enqueueTask(async () => {
      const { reports, unreadableCount } = await this.storage.readAll();
      this.state.reports = ref(reports.map(requeueInterruptedUpload));
      this.state.unreadableCount = unreadableCount;
      // The photos of an unreadable report cannot be told from unused ones.
      if (unreadableCount > 0) return;

      const baseNames = getServices().files.listFiles(PHOTO_DIRECTORY);
      const names = baseNames.map((baseName) => `${PHOTO_DIRECTORY}/${baseName}`);
      await deleteUnusedPhotos(names, reports.flatMap(getPhotoNames));
    });
  }

  /**
   * Applies a change from the form that opened `baseReport`, and inserts a draft that is not stored
   * yet. It is ignored once that form has submitted, so a second tap or a late autosave does
   * nothing. If the write fails, it rejects and nothing changes.
   */
  saveEdit(baseReport: Report, transition: Transition): Promise<void> {
    return this.enqueueTask(async () => {
      const storedReport = this.findReport(baseReport.localId);
      if ((storedReport?.revision ?? 0) !== baseReport.revision) return;

      const report = transition(storedReport ?? baseReport);
      await this.storage.write(report);
      this.setReport(report);
      await deleteUnusedPhotos(getPhotoNames(storedReport), getPhotoNames(report));
    });
  }

  /**
   * Applies a change of upload state, and returns the result, or undefined for a deleted report. A
   * failed write is only logged, so that a phone with full storage still sends; a replay is safe.
   */
  updateUploadState(localId: string, transition: Transition): Promise<Report | undefined> {
    return this.enqueueTask(async () => {
      const storedReport = this.findReport(localId);
      const report = storedReport && transition(storedReport);
      if (report === undefined || report === storedReport) return report;

      await this.storage
        .write(report)
        .catch((error: unknown) => logFailure("store a report's upload state", error));
      this.setReport(report);
      return report;
    });
  }

  deleteReport(localId: string): Promise<void> {
    return this.enqueueTask(async () => {
      const deletedReport = this.findReport(localId);
      if (deletedReport === undefined) return;

      await this.storage.remove(localId);
      this.state.reports = ref(this.state.reports.filter((report) => report !== deletedReport));
      await deleteUnusedPhotos(getPhotoNames(deletedReport), []);
    });
  }

  deleteAllReports(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.storage.removeAll();
      this.state.reports = ref([]);
      this.state.unreadableCount = 0;
      await getServices().files.deleteDirectory(PHOTO_DIRECTORY);
    });
  }

  private setReport(report: Report): void {
    const otherReports = this.state.reports.filter(({ localId }) => localId !== report.localId);
    this.state.reports = ref([...otherReports, report]);
  }
}
