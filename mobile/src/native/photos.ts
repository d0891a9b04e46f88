import { getLondonInstant } from "@glannau/core/time/londonTime";
import { Camera } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from "expo-image-picker";

import { runInBackground } from "@/logging/logFailure";
import type { PhotoService, SourcePhoto } from "@/services/photos";

const JPEG_QUALITY = 0.8;
const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d)/;

/** EXIF holds the camera's wall-clock time, which for a photo taken in Wales is Europe/London's. */
function parseExifTime(value: unknown): Date | undefined {
  const match = EXIF_TIME_PATTERN.exec(String(value));
  if (match === null) return undefined;

  const [, year, month, day, time] = match;
  const instant = getLondonInstant(`${year}-${month}-${day}`, time);
  return Number.isNaN(instant.getTime()) ? undefined : instant;
}

function toSourcePhotos({ assets }: ImagePickerResult): SourcePhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    takenAt: parseExifTime(exif?.DateTimeOriginal),
  }));
}

/** The camera and the picker cache a full-size file with its EXIF data, which would outlive the report. */
async function deleteCachedSource(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

async function encodeJpeg(uri: string, maxEdgePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded 12-megapixel photo takes 48 MB, too much to leave to the garbage collector.
  const sharedObjects: { release(): void }[] = [context];
  try {
    // Decoding applies the EXIF orientation, so these are the upright dimensions.
    let image = await context.renderAsync();
    sharedObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePx) {
      context.resize(image.width > image.height ? { width: maxEdgePx } : { height: maxEdgePx });
      image = await context.renderAsync();
      sharedObjects.push(image);
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
    runInBackground("delete a source photo", deleteCachedSource(uri));
  }
}

export const nativePhotos: PhotoService = {
  requestCameraAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      exif: true,
      shouldDownloadFromNetwork: true,
    });
    return toSourcePhotos(result);
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ("code" in result) throw new Error(`The picker failed: ${result.code} ${result.message}`);
    return toSourcePhotos(result);
  },
  encodeJpeg,
};
