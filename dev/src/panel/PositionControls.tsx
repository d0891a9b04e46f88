export function PositionControls(): null {
  return null;
}
