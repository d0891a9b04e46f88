import type { Ref } from "react";

export interface CameraHandle {
  /** Resolves to the URI of a file in the OS's cache. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

/** The back camera's preview, filling its parent. Mount it only once camera access is granted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** From 0 for none to 1 for the camera's maximum. */
  zoom: number;
  onReady: () => void;
  onError: (error: Error) => void;
}
