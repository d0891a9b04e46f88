import { expect, it } from "vitest";

import { importZones } from "../../../src/content/import/importZones";
import { createZone } from "../../support/contentFixtures";
import { createRectangle } from "../../support/reportContent";

const OUTLINE = createRectangle(-5.3, 51.72, -5.26, 51.75);
const [RING] = OUTLINE.coordinates;
/** Starts at SM 7253 0932, on Skomer. */
const GRID_OUTLINE = createRectangle(172_530, 209_320, 173_000, 210_000);

function createFeature(geometry = OUTLINE, properties = { id: "north-haven" }) {
  return { type: "Feature", properties, geometry };
}

function createLayer(features, crsName = "urn:ogc:def:crs:OGC:1.3:CRS84") {
  return {
    type: "FeatureCollection",
    name: "zones",
    crs: { type: "name", properties: { name: crsName } },
    features,
  };
}

function importLayer(layer, options = {}) {
  return importZones([createZone()], layer, options);
}

it("replaces a zone's outline and keeps its other fields", () => {
  expect(importLayer(createLayer([createFeature()]))).toEqual([createZone({ polygon: OUTLINE })]);
});

it.each([
  ["a MultiPolygon of one part", { type: "MultiPolygon", coordinates: [[RING]] }],
  ["clockwise winding", { type: "Polygon", coordinates: [RING.toReversed()] }],
  [
    "a third coordinate",
    { type: "Polygon", coordinates: [RING.map((position) => [...position, 0])] },
  ],
  [
    "fifteen decimals",
    { type: "Polygon", coordinates: [RING.map(([lon, lat]) => [lon + 1e-14, lat])] },
  ],
  ["a repeated vertex", { type: "Polygon", coordinates: [[RING[0], ...RING]] }],
])("gives the same outline for %s", (_name, geometry) => {
  expect(importLayer(createLayer([createFeature(geometry)]))[0].polygon).toEqual(OUTLINE);
});

it("converts British National Grid, with the datum shift", () => {
  const [zone] = importLayer(
    createLayer([createFeature(GRID_OUTLINE)], "urn:ogc:def:crs:EPSG::27700"),
  );
  const [lon, lat] = zone.polygon.coordinates[0][0];

  expect(lon).toBeCloseTo(-5.296, 3);
  expect(lat).toBeCloseTo(51.7365, 3);
});

it("asks for --crs if metres come with no coordinate system", () => {
  expect(() => importLayer(createFeature(GRID_OUTLINE))).toThrow("pass --crs EPSG:27700");
});

it("names an unsupported coordinate system", () => {
  expect(() => importLayer(createLayer([createFeature()], "urn:ogc:def:crs:EPSG::3857"))).toThrow(
    "EPSG::3857 is not supported",
  );
});

it("applies attributes in any case, and skips empty and unrelated ones", () => {
  const attributes = {
    fid: 7,
    ID: "north-haven",
    NAME_EN: " The Haven ",
    name_cy: null,
    species_ids: "puffin, razorbill",
  };

  expect(importLayer(createFeature(OUTLINE, attributes))).toEqual([
    createZone({ nameEn: "The Haven", speciesIds: ["puffin", "razorbill"], polygon: OUTLINE }),
  ]);
});

it("adds a zone for a new id", () => {
  const zones = importLayer(createFeature(OUTLINE, { id: "south-haven" }));

  expect(zones.map(({ id }) => id)).toEqual(["north-haven", "south-haven"]);
});

it("joins every feature into the zone given by --id, ignoring attributes", () => {
  const island = createRectangle(-5.5, 51.72, -5.47, 51.74);
  const layer = createLayer([
    createFeature(OUTLINE, { ID: 31, STATUS: "Designated" }),
    createFeature(island, null),
  ]);

  expect(importLayer(layer, { id: "north-haven" })).toEqual([
    createZone({ polygon: { type: "MultiPolygon", coordinates: [[RING], island.coordinates] } }),
  ]);
});

it.each([
  ["no id", [createFeature(OUTLINE, { fid: 1 })], "Feature 1: expected an id attribute"],
  [
    "a repeated id",
    [createFeature(), createFeature()],
    'Features 1 and 2 both have the id "north-haven"',
  ],
  [
    "a line",
    [createFeature({ type: "LineString", coordinates: RING })],
    "features[0].geometry.type: Expected a Polygon or MultiPolygon",
  ],
  [
    "no geometry",
    [createFeature(null)],
    "features[0].geometry: Expected a Polygon or MultiPolygon",
  ],
])("names a feature with %s", (_name, features, expectedMessage) => {
  expect(() => importLayer(createLayer(features))).toThrow(expectedMessage);
});
