import { MAX_PHOTO_COUNT } from "@glannau/core/reports/limits";
import { useState } from "react";

import { logFailure } from "@/logging/logFailure";
import type { SourcePhoto } from "@/services/photos";
import { getServices } from "@/services/services";

import { storePhotos } from "../form/photoFiles";
import type { FormStorage } from "./useFormStorage";
import type { ReportFormState } from "./useReportForm";

export interface PhotoAttachment {
  /** While true, nothing else may change the form's photos or submit it. */
  isBusy: boolean;
  errorCode: "cameraDenied" | "libraryFailed" | "attachFailed" | undefined;
  /** The EXIF capture time of the first photo in the latest selection. */
  takenAt: Date | undefined;
  /** Resolves to true if the camera may open. */
  requestCameraAccess: () => Promise<boolean>;
  attachPhotos: (sources: SourcePhoto[]) => Promise<void>;
  pickFromLibrary: () => Promise<void>;
}

export function usePhotoAttachment(
  { values, changeValues }: ReportFormState,
  storage: FormStorage,
): PhotoAttachment {
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<PhotoAttachment["errorCode"]>();
  const [takenAt, setTakenAt] = useState<Date>();

  async function requestCameraAccess(): Promise<boolean> {
    const isGranted = await getServices().photos.requestCameraAccess();
    setErrorCode(isGranted ? undefined : "cameraDenied");
    return isGranted;
  }

  async function attachPhotos(sources: SourcePhoto[]): Promise<void> {
    setIsBusy(true);
    const { photos, hasFailure } = await storePhotos(sources, values.photos.length);
    if (photos.length > 0) {
      changeValues({ photos: [...values.photos, ...photos] });
      setTakenAt(sources[0].takenAt);
    }
    setErrorCode(hasFailure ? "attachFailed" : undefined);
    setIsBusy(false);
  }

  async function pickFromLibrary(): Promise<void> {
    setIsBusy(true);
    // Android may destroy the activity while the picker is open: see `recoverPendingPhotos`.
    await storage.saveValues(values);
    try {
      await attachPhotos(
        await getServices().photos.pickPhotos(MAX_PHOTO_COUNT - values.photos.length),
      );
    } catch (error) {
      logFailure("pick photos", error);
      setErrorCode("libraryFailed");
      setIsBusy(false);
    }
  }

  return { isBusy, errorCode, takenAt, requestCameraAccess, attachPhotos, pickFromLibrary };
}
