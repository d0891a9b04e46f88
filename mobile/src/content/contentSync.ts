import { SECOND_MS } from "@glannau/core/time/durations";

import { requestJson } from "@/network/apiClient";
import { createSerialQueue } from "@/storage/serialQueue";

import {
  applyContentResponse,
  type ContentResponse,
  contentResponseSchema,
} from "./applyContentResponse";
import { BUNDLED_STATE } from "./bundledContent";
import {
  deleteContentCache,
  deleteStaleCacheFiles,
  readContentCache,
  writeContentCache,
} from "./contentCache";
import type { ContentState, SyncRecord } from "./contentState";
import { getContentState, setContentState } from "./contentStore";
import { deleteMediaExcept, loadMediaIndex } from "./mediaFiles";
import { getReleaseId } from "./releaseId";

const SYNC_TIMEOUT_MS = 10 * SECOND_MS;

const enqueueSync = createSerialQueue();
/** Separate from the sync queue, so that clearing data does not wait for the network. */
const enqueueStorageTask = createSerialQueue();

function fetchContent(since?: string): Promise<ContentResponse> {
  const query = since === undefined ? "" : `?since=${encodeURIComponent(since)}`;
  return requestJson(
    { path: `/content${query}`, timeoutMs: SYNC_TIMEOUT_MS },
    contentResponseSchema,
  );
}

async function fetchUpdate(
  lastSync?: SyncRecord,
): Promise<{ response: ContentResponse; isComplete: boolean }> {
  // Another release may have skipped items and fields that this one can read.
  if (lastSync?.releaseId === getReleaseId()) {
    const response = await fetchContent(lastSync.updatedAt);
    const isServerRestored =
      response.isSinceUnknown || Date.parse(response.updatedAt) < Date.parse(lastSync.updatedAt);
    if (!isServerRestored) return { response, isComplete: false };
  }
  return { response: await fetchContent(), isComplete: true };
}

async function commitState(state: Required<ContentState>): Promise<void> {
  await writeContentCache(state);
  setContentState(state);
  await deleteStaleCacheFiles();
  await deleteMediaExcept(Object.keys(state.mediaSizes));
}

/** Brings the content up to date, all or nothing. If the server or storage fails, it rejects. */
export function syncContent(): Promise<void> {
  return enqueueSync(async () => {
    const { lastSync } = getContentState();
    const { response, isComplete } = await fetchUpdate(lastSync);

    await enqueueStorageTask(async () => {
      const current = getContentState();
      const wasResetDuringRequest = current.lastSync !== lastSync;
      if (wasResetDuringRequest) return;

      const next = applyContentResponse(current, response, isComplete);
      if (!next) return;
      const checkedAt = new Date().toISOString();
      await commitState({
        ...next,
        lastSync: { updatedAt: response.updatedAt, checkedAt, releaseId: getReleaseId() },
      });
    });
  });
}

/** Loads the content and the list of downloaded media from the phone's storage. */
export function loadCachedContent(): Promise<void> {
  return enqueueStorageTask(async () => {
    setContentState(await readContentCache());
    loadMediaIndex();
  });
}

/** Deletes the cache and the downloaded media, and returns to the bundled snapshot. */
export function resetContent(): Promise<void> {
  return enqueueStorageTask(async () => {
    setContentState(BUNDLED_STATE);
    await deleteContentCache();
    await deleteMediaExcept([]);
  });
}
