export function StandInCameraView(): null {
  return null;
}
