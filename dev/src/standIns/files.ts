import { Asset } from "expo-asset";
import * as database from "idb-keyval";

import type { FileService } from "@/services/files";

/** Mirrors IndexedDB, because part of `FileService` is synchronous. */
const files = new Map<string, { blob: Blob; uri: string }>();

function cacheFile(name: string, blob: Blob): void {
  files.set(name, { blob, uri: URL.createObjectURL(blob) });
}

function getBlob(name: string): Blob {
  const file = files.get(name);
  if (file === undefined) throw new Error(`File "${name}" does not exist`);
  return file.blob;
}

function listNames(directory: string): string[] {
  return [...files.keys()].filter((name) => name.startsWith(`${directory}/`));
}

async function saveBlob(name: string, blob: Blob): Promise<void> {
  await database.set(name, blob);
  cacheFile(name, blob);
}

async function deleteFiles(names: string[]): Promise<void> {
  await database.delMany(names);
  names.forEach((name) => files.delete(name));
}

async function moveFile(sourceUri: string, name: string): Promise<void> {
  const response = await fetch(sourceUri);
  await saveBlob(name, await response.blob());
  await deleteFiles(
    [...files.keys()].filter((sourceName) => files.get(sourceName)?.uri === sourceUri),
  );
}

function readBase64(name: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(",")[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(getBlob(name));
  });
}

export async function createStandInFiles(): Promise<FileService> {
  for (const [name, blob] of await database.entries<string, Blob>()) cacheFile(name, blob);
  return {
    getUri: (name) => files.get(name)?.uri ?? "",
    getBlob,
    hasFile: (name) => files.has(name),
    listFiles: (directory) => listNames(directory).map((name) => name.slice(directory.length + 1)),
    readText: async (name) => getBlob(name).text(),
    readBase64,
    writeFile: (name, data) => saveBlob(name, new Blob([data as BlobPart])),
    moveFile,
    deleteFile: (name) => deleteFiles([name]),
    deleteDirectory: (directory) => deleteFiles(listNames(directory)),
    async readAsset(assetId) {
      const response = await fetch(Asset.fromModule(assetId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
