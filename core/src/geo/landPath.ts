import landJson from "./generated/land.json" with { type: "json" };
import type { PlanePoint } from "./mercator";
import { getWorldSize, type Viewport } from "./viewport";

/** A run of a ring's vertices with its bounding box. Its last vertex starts the next chunk. */
export interface LandChunk {
  x: number;
  y: number;
  width: number;
  height: number;
  /** Alternating x and y of each vertex, relative to the chunk's `x` and `y`. */
  offsets: number[];
}

/** Land outlines in Web Mercator, in integer units from 0 to `worldSize`. */
export interface LandData {
  worldSize: number;
  rings: LandChunk[][];
}

interface ClipBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

interface LandPathOptions {
  /** How far outside the viewport the outline stays exact: at least half the widest stroke. */
  marginPt: number;
  /** Vertices nearer than this to the previous one are dropped. */
  tolerancePt: number;
}

const land: LandData = landJson;

function isChunkVisible({ x, y, width, height }: LandChunk, box: ClipBox): boolean {
  return x <= box.maxX && x + width >= box.minX && y <= box.maxY && y + height >= box.minY;
}

/**
 * Returns the vertices of `ring` that matter inside `box`. A chunk outside `box` lies wholly beyond
 * one of its edges, so clamping its ends onto that edge leaves the fill inside unchanged.
 */
function clipRing(ring: LandChunk[], box: ClipBox, tolerance: number): PlanePoint[] {
  const points: PlanePoint[] = [];
  let previous = { x: Infinity, y: Infinity };

  function addPoint(x: number, y: number): void {
    if ((x - previous.x) ** 2 + (y - previous.y) ** 2 < tolerance * tolerance) return;
    previous = { x, y };
    points.push(previous);
  }

  function addClampedPoint(x: number, y: number): void {
    addPoint(Math.min(Math.max(x, box.minX), box.maxX), Math.min(Math.max(y, box.minY), box.maxY));
  }

  for (const chunk of ring) {
    const { x, y, offsets } = chunk;
    if (isChunkVisible(chunk, box)) {
      for (let index = 0; index < offsets.length; index += 2) {
        addPoint(x + offsets[index], y + offsets[index + 1]);
      }
    } else {
      addClampedPoint(x + offsets[0], y + offsets[1]);
      addClampedPoint(x + offsets[offsets.length - 2], y + offsets[offsets.length - 1]);
    }
  }
  return points;
}

/** Returns false if `points` all lie on one horizontal or vertical line. */
function hasArea(points: PlanePoint[]): boolean {
  return points.some(({ x }) => x !== points[0].x) && points.some(({ y }) => y !== points[0].y);
}

/** Returns SVG path data for the open line through `points`, to a tenth of a point. */
export function formatLinePath(points: PlanePoint[]): string {
  return `M${points.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join("L")}`;
}

/** Returns SVG path data for the land in `viewport`, to be filled with the even-odd rule. */
export function createLandPath(
  viewport: Viewport,
  { marginPt, tolerancePt }: LandPathOptions,
): string {
  const scale = getWorldSize(viewport.zoom) / land.worldSize;
  const box = {
    minX: (viewport.left - marginPt) / scale,
    minY: (viewport.top - marginPt) / scale,
    maxX: (viewport.left + viewport.width + marginPt) / scale,
    maxY: (viewport.top + viewport.height + marginPt) / scale,
  };

  let pathData = "";
  for (const ring of land.rings) {
    const points = clipRing(ring, box, tolerancePt / scale);
    if (!hasArea(points)) continue;

    const viewportPoints = points.map(({ x, y }) => ({
      x: x * scale - viewport.left,
      y: y * scale - viewport.top,
    }));
    pathData += `${formatLinePath(viewportPoints)}Z`;
  }
  return pathData;
}
