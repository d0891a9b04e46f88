import { findTappedZones, findZonesInView } from "@/map/zoneQueries";

import { createSquare, createZone, PUPPING_SEASON } from "../zones/factories";

const cove = createZone({ id: "cove", nameEn: "Cove", ...PUPPING_SEASON });
const range = createZone({ id: "range", nameEn: "Range", polygon: createSquare(0.2) });
const harbour = createZone({ id: "harbour", nameEn: "Harbour", polygon: createSquare(0.01, 52.5) });
const zones = [range, harbour, cove];

function getIds(items) {
  return items.map(({ id }) => id);
}

describe("findTappedZones", () => {
  const pointInCove = { lat: 52.005, lon: -4.995 };
  const point110MSouthOfHarbour = { lat: 52.499, lon: -4.995 };

  it("returns every overlapping zone, smallest first", () => {
    expect(getIds(findTappedZones(zones, pointInCove, 14, "2027-09-11"))).toEqual([
      "cove",
      "range",
    ]);
  });

  it("puts a zone out of season last", () => {
    expect(getIds(findTappedZones(zones, pointInCove, 14, "2027-01-08"))).toEqual([
      "range",
      "cove",
    ]);
  });

  it("accepts a tap 5 pt outside a zone", () => {
    expect(findTappedZones(zones, point110MSouthOfHarbour, 12, "2027-09-11")).toEqual([harbour]);
  });

  it("ignores a tap 19 pt outside a zone", () => {
    expect(findTappedZones(zones, point110MSouthOfHarbour, 14, "2027-09-11")).toEqual([]);
  });
});

describe("findZonesInView", () => {
  it("sorts zones in season by name, before those out of season", () => {
    const bounds = { west: -6, south: 51, east: -4, north: 53 };

    expect(getIds(findZonesInView(zones, bounds, "2027-01-08", "en"))).toEqual([
      "harbour",
      "range",
      "cove",
    ]);
  });

  it("includes a zone that surrounds the whole view", () => {
    const bounds = { west: -4.91, south: 52.09, east: -4.89, north: 52.11 };

    expect(findZonesInView(zones, bounds, "2027-01-08", "en")).toEqual([range]);
  });
});
