import type { Canvas } from "../canvas";
import { applyHaze, type Color, parseColor } from "../color";
import {
  addVectors,
  clampNumber,
  getDotProduct,
  getLength,
  interpolateNumber,
  normalizeVector,
  smoothStep,
  type Vector,
} from "../math";

const SHADOW = parseColor("#1F4034");
/** A longer chord of the unit sphere departs visibly from its arc. */
const MAX_CHORD_LENGTH = 0.03;

interface Stroke {
  start: Vector;
  end: Vector;
  startRadiusM: number;
  endRadiusM: number;
  color: Color;
}

function splitStroke(stroke: Stroke): Stroke[] {
  const middle = addVectors(stroke.start, addVectors(stroke.end, stroke.start, -1), 0.5);
  const middleRadiusM = (stroke.startRadiusM + stroke.endRadiusM) / 2;
  return [
    { ...stroke, end: middle, endRadiusM: middleRadiusM },
    { ...stroke, start: middle, startRadiusM: middleRadiusM },
  ];
}

/** Draws a tapered line with round ends. It is measured on the unit sphere, so it keeps its shape at the poles. */
export function drawStroke(canvas: Canvas, stroke: Stroke): void {
  const { pixelAngleRad } = canvas;
  const distanceM = canvas.getDistanceToM(stroke.start);
  const color = applyHaze(stroke.color, distanceM);
  const start = canvas.getDirectionTo(stroke.start);
  const span = addVectors(canvas.getDirectionTo(stroke.end), start, -1);
  const squaredLength = getDotProduct(span, span) + Number.EPSILON;
  if (squaredLength > MAX_CHORD_LENGTH ** 2) {
    for (const half of splitStroke(stroke)) drawStroke(canvas, half);
    return;
  }

  const startRadiusRad = stroke.startRadiusM / distanceM;
  const endRadiusRad = stroke.endRadiusM / canvas.getDistanceToM(stroke.end);
  const coneAxis = normalizeVector(addVectors(start, span, 0.5));
  const coneRadiusRad =
    Math.sqrt(squaredLength) * 0.51 + Math.max(startRadiusRad, endRadiusRad) + pixelAngleRad / 2;

  canvas.visitCone(
    coneAxis,
    coneRadiusRad,
    canvas.getOcclusionDepthM(stroke.start),
    (pixelIndex, direction) => {
      const x = direction.x - start.x;
      const y = direction.y - start.y;
      const z = direction.z - start.z;
      const fraction = clampNumber((x * span.x + y * span.y + z * span.z) / squaredLength);
      const offsetRad = getLength(
        x - span.x * fraction,
        y - span.y * fraction,
        z - span.z * fraction,
      );
      const coverage =
        (interpolateNumber(startRadiusRad, endRadiusRad, fraction) - offsetRad) / pixelAngleRad +
        0.5;
      if (coverage > 0) canvas.blendPixel(pixelIndex, color, Math.min(1, coverage));
    },
  );
}

export function drawDisc(canvas: Canvas, center: Vector, radiusM: number, color: Color): void {
  drawStroke(canvas, {
    start: center,
    end: center,
    startRadiusM: radiusM,
    endRadiusM: radiusM,
    color,
  });
}

export function drawLine(
  canvas: Canvas,
  start: Vector,
  end: Vector,
  radiusM: number,
  color: Color,
): void {
  drawStroke(canvas, { start, end, startRadiusM: radiusM, endRadiusM: radiusM, color });
}

/** Draws a soft round shadow on level ground at `center`. */
export function drawShadow(canvas: Canvas, center: Vector, radiusM: number, opacity: number): void {
  const dropM = center.z - canvas.eye.z;
  const distanceM = canvas.getDistanceToM(center);
  const coneRadiusRad = Math.asin(clampNumber(radiusM / distanceM));
  canvas.visitCone(
    canvas.getDirectionTo(center),
    coneRadiusRad,
    canvas.getOcclusionDepthM(center),
    (pixelIndex, { x, y, z }) => {
      const offsetM = getLength((x * dropM) / z - center.x, (y * dropM) / z - center.y);
      const isBeyondCrest = canvas.depthsM[pixelIndex] > 2 * distanceM;
      if (offsetM > radiusM || isBeyondCrest) return;
      canvas.blendPixel(pixelIndex, SHADOW, opacity * smoothStep(radiusM, radiusM * 0.45, offsetM));
    },
  );
}
