import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getDistanceM } from "../../src/geo/distance";
import {
  fromGridPosition,
  getGridReference,
  getGridResolutionM,
  getGridSquareCenter,
  parseGridReference,
  toGridPosition,
} from "../../src/geo/gridReference";

const SKOMER = { lat: 51.7365, lon: -5.296 };

describe.each([
  ["Talacre", 53.356, -3.322, 312109, 385161, "SJ121851", "SJ18"],
  ["Aberdaron", 52.804, -4.711, 217351, 326384, "SH173263", "SH12"],
  ["New Quay", 52.215, -4.357, 239070, 260039, "SN390600", "SN36"],
  ["Black Point Rath", 51.79502, -5.105179, 185971, 215270, "SM859152", "SM81"],
  ["St Govan's", 51.5985, -4.9367, 196706, 192938, "SR967929", "SR99"],
  ["Rhossili", 51.569, -4.289, 241456, 188053, "SS414880", "SS48"],
  ["Lavernock", 51.406, -3.169, 318785, 168090, "ST187680", "ST16"],
])("the test point at %s", (_name, lat, lon, eastingM, northingM, sixFigures, twoFigures) => {
  it("converts to its easting and northing within 1.5 m", () => {
    const position = toGridPosition({ lat, lon });

    expect(Math.hypot(position.eastingM - eastingM, position.northingM - northingM)).toBeLessThan(
      1.5,
    );
  });

  it("converts back within 1.5 m", () => {
    expect(getDistanceM(fromGridPosition({ eastingM, northingM }), { lat, lon })).toBeLessThan(1.5);
  });

  it("has its six-figure and 10 km references", () => {
    expect(getGridReference({ lat, lon }, 100)).toBe(sixFigures);
    expect(getGridReference({ lat, lon }, 10_000)).toBe(twoFigures);
  });
});

describe("getGridReference", () => {
  it("truncates and keeps leading zeros", () => {
    expect(getGridReference({ lat: 51.672, lon: -4.696 }, 100)).toBe("SN136004");
  });

  it("applies the datum shift, without which Skomer is SM724093", () => {
    expect(getGridReference(SKOMER, 100)).toBe("SM725093");
  });

  it("separates the letters, easting and northing on request", () => {
    expect(getGridReference(SKOMER, 100, " ")).toBe("SM 725 093");
  });

  it.each([
    ["New York", 40.7, -74],
    ["the North Pole", 90, 0],
    ["Galway", 53.27, -9.05],
  ])("returns undefined for %s", (_name, lat, lon) => {
    expect(getGridReference({ lat, lon })).toBeUndefined();
  });
});

describe("getGridResolutionM", () => {
  it.each([
    [8, 10],
    [10, 10],
    [11, 100],
    [65, 100],
    [1400, 10_000],
    [50_000, 10_000],
    [undefined, 100],
  ])("maps an accuracy of %s m to a square of %s m", (accuracyM, expectedResolutionM) => {
    expect(getGridResolutionM(accuracyM)).toBe(expectedResolutionM);
  });
});

describe("parseGridReference", () => {
  it.each([
    ["SM8597015270", 185_970, 215_270, 1],
    [" sm 725 093 ", 172_500, 209_300, 100],
    ["SN1300", 213_000, 200_000, 1000],
    ["SJ18", 310_000, 380_000, 10_000],
    ["SM70J", 172_000, 208_000, 2000],
    ["SM70P", 174_000, 208_000, 2000],
    ["TQ3080", 530_000, 180_000, 1000],
    ["HU4741", 447_000, 1_141_000, 1000],
  ])("parses %j", (text, eastingM, northingM, resolutionM) => {
    expect(parseGridReference(text)).toEqual({ eastingM, northingM, resolutionM });
  });

  it.each(["", "SM", "SM72509", "SM 7250 93", "SI725093", "AA1234", "SM70O", "SM7209J", "725093"])(
    "rejects %j",
    (text) => {
      expect(parseGridReference(text)).toBeUndefined();
    },
  );

  it("returns a square whose centre has the same reference", () => {
    const points = fc.record({
      lat: fc.double({ min: 51, max: 54, noNaN: true }),
      lon: fc.double({ min: -6, max: -2, noNaN: true }),
    });

    fc.assert(
      fc.property(points, fc.constantFrom(1, 10, 100, 1000, 10_000), (point, resolutionM) => {
        const reference = getGridReference(point, resolutionM);
        const center = getGridSquareCenter(parseGridReference(reference));

        expect(getGridReference(center, resolutionM)).toBe(reference);
      }),
      { seed: 1 },
    );
  });
});
