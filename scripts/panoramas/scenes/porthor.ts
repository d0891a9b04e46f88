import { getPatchNoise } from "../landscape/cover";
import { getDistance, type Point, toPoint } from "../math";
import type { Ground } from "../terrain/terrain";
import { createFlock } from "./createFlock";
import {
  type Cover,
  INTENSIVE_FIELD_COLORS,
  MIXED_FIELD_COLORS,
  type SceneDesign,
} from "./sceneDesign";

/** The viewer stands just inside the seaward edge of a round field. */
const FIELD_CENTER = toPoint({ bearingDeg: 160, distanceM: 13 });
const FIELD_RADIUS_M = 17;
const FENCE_POST_COUNT = 56;

function createFencePosts(): Point[] {
  return Array.from({ length: FENCE_POST_COUNT + 1 }, (_, index) => {
    const { x, y } = toPoint({
      bearingDeg: (360 * index) / FENCE_POST_COUNT,
      distanceM: FIELD_RADIUS_M,
    });
    return { x: FIELD_CENTER.x + x, y: FIELD_CENTER.y + y };
  });
}

function getIntensiveCover(ground: Ground): Cover {
  if (getDistance(ground, FIELD_CENTER) < FIELD_RADIUS_M || ground.shoreDistanceM > 48)
    return "pasture";
  return getPatchNoise(ground, 6) > 0.66 ? "thrift" : "turf";
}

function getMeadowCover(ground: Ground): Cover {
  const edgeOffsetM = 9 * (getPatchNoise(ground, 6) - 0.4);
  if (getDistance(ground, FIELD_CENTER) + edgeOffsetM < FIELD_RADIUS_M) return "meadow";
  if (getPatchNoise(ground, 7) > 0.68) return "gorse";
  return ground.shoreDistanceM > 48 ? "meadow" : "thrift";
}

export const porthor: SceneDesign = {
  id: "porthor",
  viewpoint: { lat: 52.8335, lon: -4.729 },
  knoll: { heightM: 64, radiusM: 112, steepestBearingDeg: 28 },
  sunBearingDeg: 235,
  cloudSeed: 14,
  headlands: [
    { bearingDeg: 160, distanceM: 25, radiusM: 62 },
    { bearingDeg: 22, distanceM: 300, radiusM: 50 },
    { bearingDeg: 31, distanceM: 345, radiusM: 70 },
    { bearingDeg: 8, distanceM: 285, radiusM: 13 },
  ],
  coves: [{ bearingDeg: 48, distanceM: 140, radiusM: 90 }],
  beaches: [{ bearingDeg: 62, distanceM: 245, radiusM: 150 }],
  sprites: [
    { name: "cottage", bearingDeg: 58, distanceM: 420 },
    { name: "cottage", bearingDeg: 118, distanceM: 260, isMirrored: true },
    { name: "cottage", bearingDeg: 92, distanceM: 560 },
    { name: "sailingBoat", bearingDeg: 275, distanceM: 800, isMirrored: true },
    { name: "gannet", bearingDeg: 20, distanceM: 4, altitudeM: 13 },
    { name: "boulder", bearingDeg: 322, distanceM: 7 },
    { name: "gannet", bearingDeg: 340, distanceM: 34, altitudeM: -4 },
    { name: "gannet", bearingDeg: 300, distanceM: 48, altitudeM: -4, isMirrored: true },
  ],
  versions: {
    now: {
      getCover: getIntensiveCover,
      openRadiusM: 60,
      coastalStripM: 12,
      maxFieldHeightM: 96,
      fieldColors: INTENSIVE_FIELD_COLORS,
      hedgeShare: 0.3,
      fencePosts: createFencePosts(),
      sprites: [
        { name: "grazingSheep", bearingDeg: 56, distanceM: 5.6 },
        ...createFlock(10, [85, 245], [6, 14]),
      ],
    },
    changed: {
      getCover: getMeadowCover,
      openRadiusM: 60,
      coastalStripM: 30,
      maxFieldHeightM: 96,
      fieldColors: MIXED_FIELD_COLORS,
      hedgeShare: 0.75,
      sprites: [
        { name: "hare", bearingDeg: 55, distanceM: 4.8 },
        { name: "hare", bearingDeg: 170, distanceM: 6.5, isMirrored: true },
        { name: "chough", bearingDeg: 345, distanceM: 4.8 },
        { name: "flyingChough", bearingDeg: 38, distanceM: 15, altitudeM: 2.3 },
        { name: "flyingChough", bearingDeg: 46, distanceM: 21, altitudeM: 2.4 },
      ],
    },
  },
};
