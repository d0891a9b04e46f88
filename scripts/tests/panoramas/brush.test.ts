import { expect, it } from "vitest";

import { Canvas } from "../../panoramas/canvas";
import { drawDisc } from "../../panoramas/objects/brush";

const RED = { red: 255, green: 0, blue: 0 };

function createCanvas(depthM = Infinity) {
  const canvas = new Canvas(64, { x: 0, y: 0, z: 2 });
  canvas.depthsM.fill(depthM);
  return canvas;
}

function getPaintedColumns(canvas, row) {
  return [...Array(64).keys()].filter((column) => canvas.pixels[(row * 64 + column) * 3] > 127);
}

it("wraps a disc due south across the seam", () => {
  const canvas = createCanvas();

  drawDisc(canvas, { x: 0, y: -10, z: 2 }, 2, RED);

  expect(getPaintedColumns(canvas, 16)).toEqual([0, 1, 62, 63]);
});

it("spreads a disc at the nadir over the whole bottom row", () => {
  const canvas = createCanvas();

  drawDisc(canvas, { x: 0, y: 0, z: 0 }, 0.4, RED);

  expect(getPaintedColumns(canvas, 31)).toHaveLength(64);
});

it("hides a disc behind nearer ground", () => {
  const canvas = createCanvas(20);

  drawDisc(canvas, { x: 0, y: 100, z: 2 }, 20, RED);

  expect(getPaintedColumns(canvas, 16)).toEqual([]);
});
