import { describe, expect, it } from "vitest";

import { WALES_BOUNDS } from "../../src/geo/bounds";
import {
  fitViewport,
  getViewportBounds,
  NO_PADDING,
  projectToViewport,
} from "../../src/geo/viewport";

const SIZE = { width: 400, height: 800 };

describe("fitViewport", () => {
  it("fits the limiting dimension exactly", () => {
    const bounds = getViewportBounds(fitViewport(WALES_BOUNDS, SIZE, NO_PADDING, 20));

    expect(bounds).toMatchObject({ west: expect.closeTo(-5.55), east: expect.closeTo(-2.65) });
  });

  it("keeps the bounds clear of the padding", () => {
    const viewport = fitViewport(WALES_BOUNDS, SIZE, { ...NO_PADDING, top: 100, bottom: 400 }, 20);

    expect(projectToViewport({ lat: 53.5, lon: -4 }, viewport).y).toBeCloseTo(100);
    expect(projectToViewport({ lat: 51.3, lon: -4 }, viewport).y).toBeCloseTo(400);
  });

  it("stops at maxZoom for bounds of no size", () => {
    expect(
      fitViewport({ west: -5, east: -5, south: 52, north: 52 }, SIZE, NO_PADDING, 14).zoom,
    ).toBe(14);
  });

  it("gives a finite zoom when the padding exceeds the size", () => {
    expect(fitViewport(WALES_BOUNDS, SIZE, { ...NO_PADDING, bottom: 900 }, 20).zoom).toBeCloseTo(
      5.96,
      1,
    );
  });
});
