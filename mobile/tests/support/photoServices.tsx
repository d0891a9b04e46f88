import { useEffect, useImperativeHandle } from "react";

function TestCameraView({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => "file:///cache/camera.jpg" }));
  useEffect(() => void onReady(), [onReady]);
  return null;
}

export function createTestPhotoServices() {
  return {
    photos: {
      requestCameraAccess: jest.fn(async () => true),
      pickPhotos: jest.fn(async () => [{ uri: "file:///cache/library.heic" }]),
      getPendingPhotos: jest.fn(async () => []),
      encodeJpeg: jest.fn(async (uri) => `${uri}.encoded.jpg`),
    },
    CameraView: TestCameraView,
  };
}
