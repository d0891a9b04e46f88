import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import type { FileService } from "@/services/files";

function getFile(name: string): File {
  return new File(Paths.document, name);
}

function prepareDestination(name: string): File {
  const file = getFile(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFiles: FileService = {
  getUri: (name) => getFile(name).uri,
  // expo/fetch accepts a File as a FormData part, and throws on React Native's { uri } objects.
  getBlob: getFile,
  hasFile: (name) => getFile(name).exists,
  listFiles(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readText: (name) => getFile(name).text(),
  readBase64: (name) => getFile(name).base64(),
  writeFile: async (name, data) => prepareDestination(name).write(data),
  moveFile: async (sourceUri, name) => new File(sourceUri).move(prepareDestination(name)),
  deleteFile: async (name) => deleteIfPresent(getFile(name)),
  deleteDirectory: async (directoryName) =>
    deleteIfPresent(new Directory(Paths.document, directoryName)),
  async readAsset(assetId) {
    const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
    if (localUri === null) throw new Error(`Asset "${name}" has no local URI`);
    return new File(localUri).bytes();
  },
};
