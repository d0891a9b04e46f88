import { describe, expect, it } from "vitest";

import { findArea } from "../../src/geo/areas";
import { getShorelinePoints } from "../../src/geo/coast";
import { getPolygonIndex } from "../../src/geo/polygonIndex";
import { readPolygonItems } from "./support";

const areas = readPolygonItems("areas");

describe("findArea", () => {
  it.each([
    ["Talacre", 53.356, -3.322, "flintshire", "cofnod"],
    ["Rhyl", 53.319, -3.489, "denbighshire", "cofnod"],
    ["the Great Orme", 53.337, -3.86, "conwy", "cofnod"],
    ["Menai Bridge", 53.227, -4.167, "anglesey", "cofnod"],
    ["Puffin Island", 53.318, -4.027, "anglesey", "cofnod"],
    ["Bangor", 53.226, -4.128, "gwynedd", "cofnod"],
    ["Aberdyfi", 52.545, -4.045, "gwynedd", "cofnod"],
    ["Machynlleth", 52.591, -3.851, "powys", "bis"],
    ["Ynyslas", 52.527, -4.054, "ceredigion", "wwbic"],
    ["Cardigan Island", 52.1315, -4.69, "ceredigion", "wwbic"],
    ["Poppit Sands", 52.104, -4.7, "pembrokeshire", "wwbic"],
    ["the Smalls", 51.7212, -5.6698, "pembrokeshire", "wwbic"],
    ["Llanelli", 51.665, -4.125, "carmarthenshire", "wwbic"],
    ["Whiteford Point", 51.644, -4.243, "swansea", "sewbrec"],
    ["Port Talbot", 51.594, -3.783, "neath-port-talbot", "sewbrec"],
    ["Porthcawl", 51.479, -3.703, "bridgend", "sewbrec"],
    ["Penarth", 51.436, -3.174, "vale-of-glamorgan", "sewbrec"],
    ["Flat Holm", 51.3775, -3.121, "cardiff", "sewbrec"],
    ["Goldcliff", 51.544, -2.914, "newport", "sewbrec"],
    ["Chepstow", 51.641, -2.677, "monmouthshire", "sewbrec"],
  ])("routes %s", (_name, lat, lon, id, recordsCentreId) => {
    expect(findArea(areas, { lat, lon })).toMatchObject({ id, recordsCentreId });
  });

  it("gives the nearest area for a point on the English side of the Dee", () => {
    expect(findArea(areas, { lat: 53.37, lon: -3.18 }).id).toBe("flintshire");
  });

  it("returns undefined when there are no areas", () => {
    expect(findArea([], { lat: 52, lon: -4 })).toBeUndefined();
  });
});

it("puts every shoreline point in exactly one area", () => {
  const index = getPolygonIndex(areas);

  expect(getShorelinePoints().filter((point) => index.findContaining(point).length !== 1)).toEqual(
    [],
  );
});
