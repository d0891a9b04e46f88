import { readFileSync } from "node:fs";

import { toCoordinate } from "@glannau/core/geo/coordinates";
import { loadContentDirectory } from "@glannau/server/content/loadContentDirectory";
import {
  bboxClip,
  booleanPointInPolygon,
  length,
  lineIntersect,
  pointToLineDistance,
} from "@turf/turf";
import { unzipSync } from "fflate";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";

import { VIEWER_PAGE_HTML } from "@/safari/generated/viewerPage";
import { getRouteProgress } from "@/safari/routeProgress";

import { readLand } from "../geography/sources";
import { buildViewerPage } from "../viewerPage/buildViewerPage";

const { routes, scenes, safariRegions, species } = await loadContentDirectory("content");
const land = bboxClip(readLand(), [-4.9, 52.7, -4.3, 53.1]);
land.geometry.coordinates = land.geometry.coordinates.filter((rings) => rings.length > 0);

it("lists as Llŷn's Big 5 the species that are flagged isBig5", () => {
  const { big5 } = safariRegions.find(({ id }) => id === "llyn");

  expect(big5.toSorted()).toEqual(species.filter(({ isBig5 }) => isBig5).map(({ id }) => id));
});

it("bundles the current viewer page (if not, run npm run generate:viewer)", async () => {
  expect(VIEWER_PAGE_HTML).toBe(await buildViewerPage());
});

describe.each(routes.filter(({ regionId }) => regionId === "llyn"))("route $id", (route) => {
  it("starts on land and never crosses the shoreline", () => {
    expect(booleanPointInPolygon(route.line.coordinates[0], land)).toBe(true);
    expect(lineIntersect(route.line, land).features).toEqual([]);
  });

  it("passes through each waypoint", () => {
    const distancesM = route.waypoints.map((waypoint) =>
      pointToLineDistance(toCoordinate(waypoint), route.line, { units: "metres" }),
    );

    expect(Math.max(...distancesM)).toBeLessThan(5);
  });

  it("is drawn within 20% of its stated length", () => {
    expect(Math.abs(length(route.line) / route.lengthKm - 1)).toBeLessThan(0.2);
  });

  it("counts the distance left down to zero along its line", () => {
    let progress;
    const remainingDistancesM = route.line.coordinates.map(([lon, lat]) => {
      progress = getRouteProgress(route, { lat, lon, accuracyM: 5 }, progress);
      return Math.round(progress.remainingM);
    });

    expect(remainingDistancesM).toEqual(
      remainingDistancesM.toSorted((first, second) => second - first),
    );
    expect(remainingDistancesM.at(-1)).toBe(0);
  });
});

const panoramaNames = scenes
  .flatMap(({ nowImageUrl, changedImageUrl }) => [nowImageUrl, changedImageUrl])
  .flatMap((imageUrl) => imageUrl.match(/^bundled:(.+)/)?.[1] ?? []);

describe.each(panoramaNames)("panorama %s", (name) => {
  let image;

  function getColumnDifference(firstColumn, secondColumn) {
    let sum = 0;
    for (let offset = 0; offset < image.data.length; offset += 4096) {
      sum += Math.abs(image.data[offset + firstColumn] - image.data[offset + secondColumn]);
    }
    return sum / 2048;
  }

  beforeAll(async () => {
    const [bytes] = Object.values(unzipSync(readFileSync(`mobile/assets/panoramas/${name}.zip`)));
    image = await sharp(bytes).extractChannel("green").raw().toBuffer({ resolveWithObject: true });
  });

  it("is 4096×2048", () => {
    expect(image.info).toMatchObject({ width: 4096, height: 2048 });
  });

  it("differs across the seam about as much as across the neighbouring block edges", () => {
    const typicalDifference = (getColumnDifference(15, 16) + getColumnDifference(4079, 4080)) / 2;

    expect(getColumnDifference(4095, 0)).toBeLessThan(2 * typicalDifference);
  });

  it.each([
    ["zenith", 0],
    ["nadir", 2047],
  ])("converges to one colour at the %s", (_pole, row) => {
    const values = image.data.subarray(row * 4096, (row + 1) * 4096);

    expect(Math.max(...values) - Math.min(...values)).toBeLessThan(20);
  });
});
