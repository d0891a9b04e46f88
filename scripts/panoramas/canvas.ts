import type { Color } from "./color";
import {
  addVectors,
  clampNumber,
  FULL_TURN_RAD,
  getLength,
  normalizeVector,
  type Vector,
} from "./math";

/** Lets an object overlap the ground just in front of its base. */
const OCCLUSION_DISTANCE_RATIO = 0.85;
const OCCLUSION_MARGIN_M = 2;

/** An equirectangular picture with north at its centre. */
export class Canvas {
  readonly width: number;
  readonly height: number;
  readonly eye: Vector;
  readonly pixelAngleRad: number;
  /** RGB, row by row. */
  readonly pixels: Uint8ClampedArray;
  /** The horizontal distance to the land or sea behind each pixel. */
  readonly depthsM: Float32Array;
  private readonly columnSines: Float64Array;
  private readonly columnCosines: Float64Array;

  constructor(width: number, eye: Vector) {
    this.width = width;
    this.height = width / 2;
    this.eye = eye;
    this.pixelAngleRad = FULL_TURN_RAD / width;
    this.pixels = new Uint8ClampedArray(width * this.height * 3);
    this.depthsM = new Float32Array(width * this.height);
    const bearingsRad = new Float64Array(width).map((_, column) => this.getBearingRad(column));
    this.columnSines = bearingsRad.map(Math.sin);
    this.columnCosines = bearingsRad.map(Math.cos);
  }

  getBearingRad(column: number): number {
    return (column + 0.5) * this.pixelAngleRad - Math.PI;
  }

  getPitchRad(row: number): number {
    return Math.PI / 2 - (row + 0.5) * this.pixelAngleRad;
  }

  getColumn({ x, y }: Vector): number {
    return Math.floor((Math.atan2(x, y) + Math.PI) / this.pixelAngleRad) % this.width;
  }

  getRow(pitchRad: number): number {
    return clampNumber(
      Math.floor((Math.PI / 2 - pitchRad) / this.pixelAngleRad),
      0,
      this.height - 1,
    );
  }

  getPixelIndex(direction: Vector): number {
    return this.getRow(Math.asin(direction.z)) * this.width + this.getColumn(direction);
  }

  getDirectionTo(position: Vector): Vector {
    return normalizeVector(addVectors(position, this.eye, -1));
  }

  getDistanceToM({ x, y, z }: Vector): number {
    return getLength(x, y, z - this.eye.z);
  }

  /** Returns the depth below which the ground hides an object at `position`. */
  getOcclusionDepthM({ x, y }: Vector): number {
    return getLength(x, y) * OCCLUSION_DISTANCE_RATIO - OCCLUSION_MARGIN_M;
  }

  isVisible(position: Vector): boolean {
    return (
      this.depthsM[this.getPixelIndex(this.getDirectionTo(position))] >=
      this.getOcclusionDepthM(position)
    );
  }

  blendPixel(pixelIndex: number, color: Color, opacity: number): void {
    const { pixels } = this;
    const offset = pixelIndex * 3;
    pixels[offset] += (color.red - pixels[offset]) * opacity;
    pixels[offset + 1] += (color.green - pixels[offset + 1]) * opacity;
    pixels[offset + 2] += (color.blue - pixels[offset + 2]) * opacity;
  }

  /**
   * Visits each pixel that may lie within `radiusRad` of the unit vector `axis` and whose depth is at
   * least `minDepthM`. It wraps across the seam and covers whole rows at a pole. `direction` is reused.
   */
  visitCone(
    axis: Vector,
    radiusRad: number,
    minDepthM: number,
    visitPixel: (pixelIndex: number, direction: Vector) => void,
  ): void {
    const { width } = this;
    const pitchRad = Math.asin(axis.z);
    const containsPole = Math.abs(pitchRad) + radiusRad >= Math.PI / 2;
    const halfSpanRad = containsPole
      ? Math.PI
      : Math.asin(Math.sin(radiusRad) / Math.cos(pitchRad));
    const halfColumnCount = Math.ceil(halfSpanRad / this.pixelAngleRad);
    const firstColumn = this.getColumn(axis) - halfColumnCount + width;
    const columnCount = Math.min(width, 2 * halfColumnCount + 1);
    const lastRow = this.getRow(pitchRad - radiusRad);
    const direction = { ...axis };

    for (let row = this.getRow(pitchRad + radiusRad); row <= lastRow; row++) {
      const horizontalLength = Math.cos(this.getPitchRad(row));
      direction.z = Math.sin(this.getPitchRad(row));
      for (let offset = 0; offset < columnCount; offset++) {
        const column = (firstColumn + offset) % width;
        if (this.depthsM[row * width + column] < minDepthM) continue;
        direction.x = this.columnSines[column] * horizontalLength;
        direction.y = this.columnCosines[column] * horizontalLength;
        visitPixel(row * width + column, direction);
      }
    }
  }
}
