import { expect, it } from "vitest";

import { findRecordsCentreId } from "../../src/reports/routing";

function createArea(recordsCentreId, south, north) {
  const ring = [
    [-5, south],
    [-4, south],
    [-4, north],
    [-5, north],
    [-5, south],
  ];
  return { recordsCentreId, polygon: { type: "Polygon", coordinates: [ring] } };
}

const AREAS = [createArea("wwbic", 51.5, 52.5), createArea("cofnod", 52.5, 53.5)];

it("routes a sighting to the centre of the Area that contains it", () => {
  expect(findRecordsCentreId({ type: "wildlife", lat: 52, lon: -4.5 }, AREAS)).toBe("wwbic");
});

it("routes a sighting outside every Area to the nearest one's centre", () => {
  expect(findRecordsCentreId({ type: "invasive", lat: 53, lon: -5.2 }, AREAS)).toBe("cofnod");
});

it("routes archaeology to rcahmw wherever it is", () => {
  expect(findRecordsCentreId({ type: "archaeology", lat: 52, lon: -4.5 }, AREAS)).toBe("rcahmw");
});

it("finds no centre for a sighting when there are no Areas", () => {
  expect(findRecordsCentreId({ type: "wildlife", lat: 52, lon: -4.5 }, [])).toBeUndefined();
});
