import { subscribe } from "valtio";

import { logFailure } from "@/logging/logFailure";

import type { Report } from "../report";
import type { ReportApi } from "./reportApi";
import type { ReportRepository, Transition } from "./reportRepository";
import { markFailed, markPhotoStored, markSent, markUploading } from "./transitions";
import { getUploadErrorCode } from "./uploadError";

export interface UploadDependencies {
  repository: ReportRepository;
  api: ReportApi;
  getNow: () => Date;
}

/**
 * Makes one attempt to send a report and its photos, which ends in `sent` or `failed`. If the user
 * deletes or resubmits the report meanwhile, the attempt is aborted and records nothing.
 */
export async function uploadReport(
  localId: string,
  { repository, api, getNow }: UploadDependencies,
): Promise<void> {
  const report = await repository.updateUploadState(localId, markUploading);
  if (report?.status !== "uploading") return;

  const isSameRevision = (current: Report | undefined): boolean =>
    current?.revision === report.revision;
  const recordProgress = (transition: Transition): Promise<unknown> =>
    repository.updateUploadState(localId, (current) =>
      isSameRevision(current) ? transition(current) : current,
    );

  const controller = new AbortController();
  const abortIfSuperseded = (): void => {
    if (!isSameRevision(repository.findReport(localId))) controller.abort();
  };
  const unsubscribe = subscribe(repository.state, abortIfSuperseded, true);

  try {
    const serverId = await api.postReport(report, controller.signal);
    await recordProgress((current) => ({ ...current, serverId }));

    for (const photo of report.photos) {
      if (controller.signal.aborted) return;
      // A server restored from a backup assigns a new serverId, and then needs every photo again.
      const remoteKey = `${serverId}/${photo.photoId}`;
      if (photo.remoteKey === remoteKey) continue;

      await api.postPhoto(serverId, photo, controller.signal);
      await recordProgress((current) => markPhotoStored(current, photo.photoId, remoteKey));
    }
    await recordProgress(markSent);
  } catch (error) {
    const errorCode = getUploadErrorCode(error);
    if (errorCode === "unexpected") logFailure("upload a report", error);
    await recordProgress((current) => markFailed(current, errorCode, getNow()));
  } finally {
    unsubscribe();
  }
}
