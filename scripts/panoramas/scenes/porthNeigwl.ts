import { getPatchNoise } from "../landscape/cover";
import { getDistance, toPoint } from "../math";
import type { Ground } from "../terrain/terrain";
import { createFlock } from "./createFlock";
import { type Cover, MIXED_FIELD_COLORS, type SceneDesign } from "./sceneDesign";

const CHOUGH_TURF_CENTER = toPoint({ bearingDeg: 90, distanceM: 4.2 });
const CHOUGH_TURF_RADIUS_M = 1.5;
const HEATH_MIN_HEIGHT_M = 60;
const FARMLAND = {
  openRadiusM: 170,
  coastalStripM: 22,
  maxFieldHeightM: 128,
  fieldColors: MIXED_FIELD_COLORS,
  hedgeShare: 0.6,
  pathBearingDeg: 20,
};

function getGrazedCover(ground: Ground): Cover {
  return getPatchNoise(ground, 4) > 0.8 ? "oldHeather" : "turf";
}

function getRestoredCover(ground: Ground): Cover {
  if (getDistance(ground, CHOUGH_TURF_CENTER) < CHOUGH_TURF_RADIUS_M) return "flowerTurf";
  if (ground.z < HEATH_MIN_HEIGHT_M || getPatchNoise(ground, 4) < 0.39) return "flowerTurf";
  const isGorse = getPatchNoise(ground, 5) > 0.6 || getPatchNoise(ground, 2) > 0.6;
  return isGorse ? "gorse" : "heather";
}

export const porthNeigwl: SceneDesign = {
  id: "porth-neigwl",
  viewpoint: { lat: 52.8197, lon: -4.6172 },
  knoll: { heightM: 128, radiusM: 270, steepestBearingDeg: 82 },
  sunBearingDeg: 190,
  cloudSeed: 5,
  headlands: [{ bearingDeg: 0, distanceM: 0, radiusM: 55 }],
  coves: [],
  beaches: [
    { bearingDeg: 68, distanceM: 720, radiusM: 470 },
    { bearingDeg: 92, distanceM: 1450, radiusM: 600 },
    { bearingDeg: 104, distanceM: 2200, radiusM: 520 },
  ],
  sprites: [
    { name: "cottage", bearingDeg: 24, distanceM: 400 },
    { name: "cottage", bearingDeg: 46, distanceM: 720, isMirrored: true },
    { name: "cottage", bearingDeg: 62, distanceM: 1150 },
    { name: "crag", bearingDeg: 246, distanceM: 440, scale: 2.2 },
    { name: "crag", bearingDeg: 250, distanceM: 430, isMirrored: true, scale: 1.4 },
    { name: "crag", bearingDeg: 241, distanceM: 410 },
    { name: "boulder", bearingDeg: 112, distanceM: 6.5 },
    { name: "boulder", bearingDeg: 228, distanceM: 7.5, isMirrored: true, scale: 1.3 },
    { name: "boulder", bearingDeg: 322, distanceM: 8 },
    { name: "sailingBoat", bearingDeg: 128, distanceM: 950 },
    { name: "porpoises", bearingDeg: 176, distanceM: 640, isMirrored: true },
    { name: "gannet", bearingDeg: 90, distanceM: 4, altitudeM: 13 },
    { name: "gannet", bearingDeg: 150, distanceM: 36, altitudeM: -5 },
    { name: "gannet", bearingDeg: 161, distanceM: 58, altitudeM: -5 },
  ],
  versions: {
    now: {
      ...FARMLAND,
      getCover: getGrazedCover,
      sprites: [
        ...createFlock(3, [50, 102], [6, 10]),
        ...createFlock(13, [120, 400], [6, 13]),
        ...createFlock(30, [215, 385], [15, 70]),
        { name: "chough", bearingDeg: 140, distanceM: 4.6 },
      ],
    },
    changed: {
      ...FARMLAND,
      getCover: getRestoredCover,
      sprites: [
        { name: "grazingSheep", bearingDeg: 64, distanceM: 8, isMirrored: true },
        { name: "sheep", bearingDeg: 290, distanceM: 9 },
        { name: "chough", bearingDeg: 84, distanceM: 4.8 },
        { name: "chough", bearingDeg: 140, distanceM: 4.6 },
        { name: "flyingChough", bearingDeg: 88, distanceM: 15, altitudeM: 2.4 },
        { name: "flyingChough", bearingDeg: 95, distanceM: 22, altitudeM: 2.4 },
        { name: "hare", bearingDeg: 345, distanceM: 5.5 },
      ],
    },
  },
};
