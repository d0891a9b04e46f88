// The cache is a file because Android limits AsyncStorage to 2 MB a value. A file write is not
// atomic, so each version gets a new name, and the pointer in AsyncStorage commits it.
import { areItemsEqual } from "@glannau/core/content/collections";
import { type Content, CONTENT_TYPES } from "@glannau/core/content/content";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { logFailure } from "@/logging/logFailure";
import { getServices } from "@/services/services";
import { parseStoredValue, writeStoredValue } from "@/storage/storedValue";

import { applyContentResponse, contentResponseSchema } from "./applyContentResponse";
import { BUNDLED_STATE, SNAPSHOT_GENERATED_AT } from "./bundledContent";
import { type ContentState, type SyncRecord, syncRecordSchema } from "./contentState";
import { getReleaseId } from "./releaseId";

const POINTER_KEY = "contentCache";
const CACHE_DIRECTORY = "content";
const FILE_FORMAT_VERSION = 1;

const cacheFileSchema = z.object({ name: z.string(), textLength: z.int() });

/** Has no `file` while the server's content equals the bundled snapshot. */
const pointerSchema = z.object({ lastSync: syncRecordSchema, file: cacheFileSchema.optional() });

/** Does not check items: they were validated on arrival, and launch waits for this schema. */
const fileBodySchema = z.object({
  version: z.literal(FILE_FORMAT_VERSION),
  content: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
  mediaSizes: z.record(z.string(), z.int()),
});

type CacheFile = z.infer<typeof cacheFileSchema>;
type FileBody = z.infer<typeof fileBodySchema>;

/** The last state read or written, so that a sync with no changes rewrites only the pointer. */
let stored: { state: ContentState; file?: CacheFile } = { state: BUNDLED_STATE };

async function readFileBody({ name, textLength }: CacheFile): Promise<FileBody> {
  const text = await getServices().files.readText(`${CACHE_DIRECTORY}/${name}`);
  if (text.length !== textLength) {
    throw new Error(`${name} has ${text.length} characters, expected ${textLength}`);
  }
  return fileBodySchema.parse(JSON.parse(text));
}

/** Validates a cache that another release wrote, whose schemas and content types may differ. */
function migrateFileBody({ content, mediaSizes }: FileBody, lastSync: SyncRecord): ContentState {
  const response = contentResponseSchema.parse({
    ...BUNDLED_STATE.content,
    ...content,
    updatedAt: lastSync.updatedAt,
    deleted: [],
  });
  const state = applyContentResponse({ ...BUNDLED_STATE, mediaSizes }, response, true);
  return state ? { ...state, lastSync } : BUNDLED_STATE;
}

async function readStoredState(): Promise<ContentState> {
  const pointerText = await AsyncStorage.getItem(POINTER_KEY);
  if (pointerText === null) return BUNDLED_STATE;

  const { lastSync, file } = parseStoredValue(pointerText, pointerSchema);
  if (lastSync.releaseId !== getReleaseId()) {
    const isCacheNewer = Date.parse(lastSync.checkedAt) > Date.parse(SNAPSHOT_GENERATED_AT);
    return file && isCacheNewer
      ? migrateFileBody(await readFileBody(file), lastSync)
      : BUNDLED_STATE;
  }
  if (!file) return { ...BUNDLED_STATE, lastSync };

  const { content, mediaSizes } = await readFileBody(file);
  const missingType = CONTENT_TYPES.find((type) => !(type in content));
  if (missingType) throw new Error(`${file.name} lacks ${missingType}`);
  stored = { state: { content: content as Content, mediaSizes, lastSync }, file };
  return stored.state;
}

/** Returns the cached content, or the bundled snapshot if the cache is absent, older or corrupt. */
export async function readContentCache(): Promise<ContentState> {
  stored = { state: BUNDLED_STATE };
  try {
    return await readStoredState();
  } catch (error) {
    logFailure("read the content cache", error);
    return BUNDLED_STATE;
  }
}

async function writeNewFile({ content, mediaSizes }: ContentState): Promise<CacheFile> {
  const { files } = getServices();
  const usedNumbers = files.listFiles(CACHE_DIRECTORY).map((name) => parseInt(name, 10) || 0);
  const name = `${Math.max(0, ...usedNumbers) + 1}.json`;
  const text = JSON.stringify({ version: FILE_FORMAT_VERSION, content, mediaSizes });
  await files.writeFile(`${CACHE_DIRECTORY}/${name}`, text);
  return { name, textLength: text.length };
}

/** Stores `state`. If it rejects, the previous cache is intact. */
export async function writeContentCache(state: Required<ContentState>): Promise<void> {
  const isUnchanged =
    state.content === stored.state.content &&
    areItemsEqual(state.mediaSizes, stored.state.mediaSizes);
  const file = isUnchanged ? stored.file : await writeNewFile(state);
  await writeStoredValue(POINTER_KEY, { lastSync: state.lastSync, file });
  stored = { state, file };
}

/**
 * Deletes earlier versions and interrupted writes. Call it only after `writeContentCache` succeeds.
 */
export async function deleteStaleCacheFiles(): Promise<void> {
  const { files } = getServices();
  for (const name of files.listFiles(CACHE_DIRECTORY)) {
    if (name !== stored.file?.name) await files.deleteFile(`${CACHE_DIRECTORY}/${name}`);
  }
}

export async function deleteContentCache(): Promise<void> {
  await AsyncStorage.removeItem(POINTER_KEY);
  stored = { state: BUNDLED_STATE };
  await getServices().files.deleteDirectory(CACHE_DIRECTORY);
}
