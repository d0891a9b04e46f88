import type { PhotoService, SourcePhoto } from "@/services/photos";

import { device } from "../device";

function pickPhotos(maxCount: number): Promise<SourcePhoto[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.addEventListener("cancel", () => resolve([]));
    input.addEventListener("change", () =>
      resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file) }))),
    );
    input.click();
  });
}

async function encodeJpeg(uri: string, maxEdgePx: number): Promise<string> {
  const response = await fetch(uri);
  const image = await createImageBitmap(await response.blob());
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" }));
}

export const standInPhotos: PhotoService = {
  async requestCameraAccess() {
    if (device.cameraPermission === "undetermined") device.cameraPermission = "granted";
    return device.cameraPermission === "granted";
  },
  pickPhotos,
  getPendingPhotos: async () => [],
  encodeJpeg,
};
