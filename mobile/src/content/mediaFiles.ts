import { MEDIA_CONTENT_TYPE, toMediaKey } from "@glannau/core/content/media";
import { MINUTE_MS } from "@glannau/core/time/durations";
import { proxy, ref, useSnapshot } from "valtio";

import { ApiError, sendRequest } from "@/network/apiClient";
import { getServices } from "@/services/services";
import { createSerialQueue } from "@/storage/serialQueue";

import { getContentState } from "./contentStore";

const MEDIA_DIRECTORY = "media";
const PARTIAL_FILE_NAME = `${MEDIA_DIRECTORY}/download.partial`;
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Mirrors the directory, so that rendering needs no file system call. The set is replaced whole.
 */
const state = proxy({ fileNames: ref(new Set<string>()) });
const enqueueFileTask = createSerialQueue();

export function getMediaFileName(mediaPath: string): string {
  return `${MEDIA_DIRECTORY}/${toMediaKey(mediaPath)}.jpg`;
}

function listFileNames(): string[] {
  return getServices()
    .files.listFiles(MEDIA_DIRECTORY)
    .map((baseName) => `${MEDIA_DIRECTORY}/${baseName}`);
}

export function loadMediaIndex(): void {
  state.fileNames = ref(new Set(listFileNames()));
}

export function isMediaDownloaded(mediaPath: string): boolean {
  return state.fileNames.has(getMediaFileName(mediaPath));
}

/** Returns those of `mediaPaths` that are not on the phone. */
export function useMissingMediaPaths(mediaPaths: string[]): string[] {
  const { fileNames } = useSnapshot(state);
  return mediaPaths.filter((mediaPath) => !fileNames.has(getMediaFileName(mediaPath)));
}

function fetchMedia(mediaPath: string, signal?: AbortSignal): Promise<Uint8Array> {
  return sendRequest(
    { path: mediaPath, timeoutMs: DOWNLOAD_TIMEOUT_MS, signal },
    async (response) => {
      const bytes = new Uint8Array(await response.arrayBuffer());
      const expectedByteCount = getContentState().mediaSizes[mediaPath] ?? bytes.length;
      // A Wi-Fi login page also answers 200.
      if (
        response.headers.get("content-type") !== MEDIA_CONTENT_TYPE ||
        bytes.length !== expectedByteCount
      ) {
        throw new ApiError({ kind: "invalidResponse" });
      }
      return bytes;
    },
  );
}

/** Stores the image at `mediaPath` on the phone, unless it is there already. */
export async function downloadMedia(mediaPath: string, signal?: AbortSignal): Promise<void> {
  if (isMediaDownloaded(mediaPath)) return;

  const bytes = await fetchMedia(mediaPath, signal);
  await enqueueFileTask(async () => {
    if (signal?.aborted || isMediaDownloaded(mediaPath)) return;
    const { files } = getServices();
    // The final name appears only once the file is complete.
    await files.writeFile(PARTIAL_FILE_NAME, bytes);
    await files.moveFile(files.getUri(PARTIAL_FILE_NAME), getMediaFileName(mediaPath));
    state.fileNames = ref(new Set(state.fileNames).add(getMediaFileName(mediaPath)));
  });
}

/**
 * Returns the JPEG at `mediaPath` as base64. If it must be downloaded and cannot be, rejects with
 * `ApiError`.
 */
export async function readMediaBase64(mediaPath: string): Promise<string> {
  await downloadMedia(mediaPath);
  return getServices().files.readBase64(getMediaFileName(mediaPath));
}

export function deleteMediaExcept(keptPaths: Iterable<string>): Promise<void> {
  const keptNames = new Set([...keptPaths].map(getMediaFileName));
  return enqueueFileTask(async () => {
    const unusedNames = listFileNames().filter((name) => !keptNames.has(name));
    if (unusedNames.length === 0) return;
    await Promise.all(unusedNames.map((name) => getServices().files.deleteFile(name))).finally(
      loadMediaIndex,
    );
  });
}
