import { describe, expect, it } from "vitest";

import { placeLabels } from "../../basemap/labels";

const ZOOM = 10;
/** Land lies west of 5°W. */
const LAND = {
  type: "Polygon",
  coordinates: [
    [
      [-6, 51],
      [-5, 51],
      [-5, 53],
      [-6, 53],
      [-6, 51],
    ],
  ],
};

function createLabel({ id = "dale", kind = "settlement", lon = -5, minZoom = ZOOM } = {}) {
  return { locality: { id, kind, lat: 52, lon }, minZoom, lines: [], width: 60, height: 13 };
}

const getPlacedIds = (labels) =>
  placeLabels(labels, ZOOM, LAND).map(({ label }) => label.locality.id);

describe("placeLabels", () => {
  it("puts a coastal name on the landward side of its dot", () => {
    const [{ box, dot }] = placeLabels([createLabel()], ZOOM, LAND);

    expect(box.left + box.width).toBeLessThan(dot.x);
  });

  it("moves a name whose best position is taken", () => {
    const [, { box, dot }] = placeLabels([createLabel(), createLabel({ lon: -5.11 })], ZOOM, LAND);

    expect(box.left + box.width).toBeLessThan(dot.x);
  });

  it("omits the later of two names that cannot both fit", () => {
    expect(getPlacedIds([createLabel({ id: "dale" }), createLabel({ id: "marloes" })])).toEqual([
      "dale",
    ]);
  });

  it("omits a name below its minimum zoom", () => {
    expect(getPlacedIds([createLabel({ minZoom: 11 })])).toEqual([]);
  });
});
