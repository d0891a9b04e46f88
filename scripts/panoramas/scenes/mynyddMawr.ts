import { getPatchNoise } from "../landscape/cover";
import type { Ground } from "../terrain/terrain";
import { type Cover, MIXED_FIELD_COLORS, type SceneDesign } from "./sceneDesign";

const FARMLAND = {
  openRadiusM: 320,
  coastalStripM: 60,
  maxFieldHeightM: 96,
  fieldColors: MIXED_FIELD_COLORS,
  hedgeShare: 0.55,
  pathBearingDeg: 62,
};

function getOvergrownCover(ground: Ground): Cover {
  if (ground.distanceM > 120 && ground.shoreDistanceM < 90 * getPatchNoise(ground, 3))
    return "turf";
  if (ground.distanceM > 50 && getPatchNoise(ground, 1) < 0.33) return "turf";
  return getPatchNoise(ground, 2) > (ground.distanceM < 30 ? 0.58 : 0.5)
    ? "oldGorse"
    : "oldHeather";
}

function getMosaicCover(ground: Ground): Cover {
  if (getPatchNoise(ground, 1) < (ground.distanceM < 30 ? 0.41 : 0.5)) return "flowerTurf";
  return getPatchNoise(ground, 2) > 0.58 ? "gorse" : "heather";
}

export const mynyddMawr: SceneDesign = {
  id: "mynydd-mawr",
  viewpoint: { lat: 52.7962, lon: -4.7656 },
  knoll: { heightM: 96, radiusM: 150, steepestBearingDeg: 205 },
  sunBearingDeg: 268,
  cloudSeed: 3,
  headlands: [
    { bearingDeg: 169, distanceM: 400, radiusM: 52 },
    { bearingDeg: 156, distanceM: 400, radiusM: 65 },
    { bearingDeg: 183, distanceM: 405, radiusM: 11 },
  ],
  coves: [{ bearingDeg: 186, distanceM: 140, radiusM: 90 }],
  beaches: [],
  sprites: [
    { name: "lighthouse", bearingDeg: 213, distanceM: 2450 },
    { name: "porpoises", bearingDeg: 243, distanceM: 470 },
    { name: "sailingBoat", bearingDeg: 332, distanceM: 900 },
    { name: "gannet", bearingDeg: 250, distanceM: 4, altitudeM: 13 },
    { name: "cottage", bearingDeg: 96, distanceM: 420 },
    { name: "cottage", bearingDeg: 112, distanceM: 610, isMirrored: true },
    { name: "cottage", bearingDeg: 84, distanceM: 720 },
    { name: "crag", bearingDeg: 44, distanceM: 190 },
    { name: "crag", bearingDeg: 55, distanceM: 170, isMirrored: true, scale: 0.6 },
    { name: "crag", bearingDeg: 78, distanceM: 130, scale: 0.7 },
    { name: "crag", bearingDeg: 118, distanceM: 160, isMirrored: true, scale: 0.8 },
    { name: "boulder", bearingDeg: 228, distanceM: 6.5 },
    { name: "boulder", bearingDeg: 305, distanceM: 6, isMirrored: true },
    { name: "boulder", bearingDeg: 128, distanceM: 8 },
    { name: "gannet", bearingDeg: 204, distanceM: 32, altitudeM: -6 },
    { name: "gannet", bearingDeg: 213, distanceM: 55, altitudeM: -6.5, isMirrored: true },
    { name: "gannet", bearingDeg: 285, distanceM: 30, altitudeM: -4 },
    { name: "gannet", bearingDeg: 296, distanceM: 52, altitudeM: -4 },
  ],
  versions: {
    now: { ...FARMLAND, getCover: getOvergrownCover, sprites: [] },
    changed: {
      ...FARMLAND,
      getCover: getMosaicCover,
      sprites: [
        { name: "greyPony", bearingDeg: 178, distanceM: 8, isMirrored: true },
        { name: "bayPony", bearingDeg: 148, distanceM: 9 },
        { name: "bayPony", bearingDeg: 20, distanceM: 10, isMirrored: true },
        { name: "greyPony", bearingDeg: 36, distanceM: 15 },
        { name: "chough", bearingDeg: 206, distanceM: 4.4 },
        { name: "chough", bearingDeg: 195, distanceM: 4.7, isMirrored: true },
        { name: "chough", bearingDeg: 280, distanceM: 4.6 },
        { name: "flyingChough", bearingDeg: 184, distanceM: 15, altitudeM: 2.2, isMirrored: true },
        { name: "flyingChough", bearingDeg: 177, distanceM: 21, altitudeM: 2, isMirrored: true },
        { name: "hare", bearingDeg: 95, distanceM: 5.5 },
      ],
    },
  },
};
