export const MIN_SCALE = 1;
const MAX_SCALE = 4;

export interface Size {
  width: number;
  height: number;
}

/** An offset in points from the centre of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

/** The picture's scale about its own centre, and the offset of that centre. */
export interface ZoomTransform extends Offset {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The size of the picture at `MIN_SCALE`. */
  picture: Size;
}

/** Returns the largest size of `aspectRatio` (width over height) that fits in `viewport`. */
export function getContainedSize(viewport: Size, aspectRatio: number): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns `transform` moved by `change`, but not so far that an edge of the picture enters the viewport. */
export function applyPan(
  transform: ZoomTransform,
  change: Offset,
  { viewport, picture }: ZoomLayout,
): ZoomTransform {
  "worklet";
  const maxX = Math.max(0, (picture.width * transform.scale - viewport.width) / 2);
  const maxY = Math.max(0, (picture.height * transform.scale - viewport.height) / 2);
  return {
    scale: transform.scale,
    x: Math.min(Math.max(transform.x + change.x, -maxX), maxX),
    y: Math.min(Math.max(transform.y + change.y, -maxY), maxY),
  };
}

/** Returns `transform` scaled by `factor`, within the scale limits, with the point at `focus` kept still. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focus: Offset,
  layout: ZoomLayout,
): ZoomTransform {
  "worklet";
  const scale = Math.min(Math.max(transform.scale * factor, MIN_SCALE), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const change = { x: (transform.x - focus.x) * growth, y: (transform.y - focus.y) * growth };
  return applyPan({ ...transform, scale }, change, layout);
}
