/**
 * Files in the app's documents directory. Each `name` is relative to that directory, because its
 * absolute path changes when iOS updates the app. Writes create missing parent directories.
 */
export interface FileService {
  /** Returns a URI that an image view can load. It is valid for this launch only. */
  getUri(name: string): string;
  /** Returns the file as a `FormData` part. */
  getBlob(name: string): Blob;
  hasFile(name: string): boolean;
  /** Returns the base names of the files in `directory`, or none if it does not exist. */
  listFiles(directory: string): string[];
  readText(name: string): Promise<string>;
  readBase64(name: string): Promise<string>;
  /** Not atomic: write a new name, then switch a pointer to it. */
  writeFile(name: string, data: string | Uint8Array): Promise<void>;
  /** Rejects if `name` exists. */
  moveFile(sourceUri: string, name: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Reads an asset that is bundled with the app. */
  readAsset(assetId: number): Promise<Uint8Array>;
}
