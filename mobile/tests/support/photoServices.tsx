export function createTestPhotoServices() {
  return { photos: {}, CameraView: () => null };
}
