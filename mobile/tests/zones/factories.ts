import { zoneSchema } from "@glannau/core/content/zone";

/** Returns a square polygon, `sizeDeg` wide, whose south-west corner is at `south` and `west`. */
export function createSquare(sizeDeg = 0.01, south = 52, west = -5) {
  const [north, east] = [south + sizeDeg, west + sizeDeg];
  return {
    type: "Polygon",
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

export const PUPPING_SEASON = { activeFrom: "08-01", activeTo: "11-30" };

export function createZone(overrides = {}) {
  return zoneSchema.parse({
    id: "test-zone",
    type: "seal",
    nameEn: "Test zone",
    status: "voluntary",
    polygon: createSquare(),
    ...overrides,
  });
}
