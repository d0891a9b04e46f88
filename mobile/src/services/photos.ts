/** An image in the OS's cache, in any format and size. */
export interface SourcePhoto {
  uri: string;
  /** The capture time in a library photo's EXIF data. */
  takenAt?: Date;
}

export interface PhotoService {
  /** Shows the system prompt if the OS still allows it. Resolves to true if access is granted. */
  requestCameraAccess(): Promise<boolean>;
  /** Opens the system picker, which needs no permission. Resolves to no photos if the user cancels. */
  pickPhotos(maxCount: number): Promise<SourcePhoto[]>;
  /** Returns the photos that were picked after Android destroyed the app's activity. */
  getPendingPhotos(): Promise<SourcePhoto[]>;
  /**
   * Writes an upright JPEG without metadata to the cache, and returns its URI. A long edge above
   * `maxEdgePx` is reduced to it; a smaller image keeps its size. The cached source at `uri` is deleted.
   */
  encodeJpeg(uri: string, maxEdgePx: number): Promise<string>;
}
