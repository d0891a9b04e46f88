import { MAX_PHOTO_COUNT, MAX_PHOTO_EDGE_PX } from "@glannau/core/reports/limits";
import { randomUUID } from "expo-crypto";

import { logFailure } from "@/logging/logFailure";
import type { SourcePhoto } from "@/services/photos";
import { getServices } from "@/services/services";

import { getFormValues, PHOTO_DIRECTORY, type ReportPhoto } from "../report";
import { getReports, saveDraft } from "../reportStore";

interface StoredPhotos {
  photos: ReportPhoto[];
  hasFailure: boolean;
}

/**
 * Re-encodes as many of `sources` as fit beside `attachedCount` photos, and moves them out of the
 * cache, which the OS can empty. One at a time, because each is decoded whole in memory.
 */
export async function storePhotos(
  sources: SourcePhoto[],
  attachedCount: number,
): Promise<StoredPhotos> {
  const { files, photos: photoService } = getServices();
  const result: StoredPhotos = { photos: [], hasFailure: false };
  // Android's fallback picker ignores the selection limit.
  for (const { uri } of sources.slice(0, MAX_PHOTO_COUNT - attachedCount)) {
    const photoId = randomUUID();
    const localUri = `${PHOTO_DIRECTORY}/${photoId}.jpg`;
    try {
      await files.moveFile(await photoService.encodeJpeg(uri, MAX_PHOTO_EDGE_PX), localUri);
      result.photos.push({ photoId, localUri });
    } catch (error) {
      logFailure("store a report photo", error);
      result.hasFailure = true;
    }
  }
  return result;
}

/**
 * Attaches the photos that were picked after Android destroyed the activity. The form saves just
 * before it opens the picker, so they belong to the unsubmitted values that were saved last.
 */
export async function recoverPendingPhotos(): Promise<void> {
  const sources = await getServices().photos.getPendingPhotos();
  const report = getReports()
    .filter(({ status, pendingEdit }) => status === "draft" || pendingEdit !== undefined)
    .sort((first, second) => first.editedAt.localeCompare(second.editedAt))
    .at(-1);
  if (sources.length === 0 || report === undefined) return;

  const values = getFormValues(report);
  const { photos } = await storePhotos(sources, values.photos.length);
  await saveDraft(report, { ...values, photos: [...values.photos, ...photos] });
}
