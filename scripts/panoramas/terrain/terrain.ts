import {
  clampNumber,
  getDistance,
  getDotProduct,
  getLength,
  interpolateNumber,
  normalizeVector,
  type Point,
  smoothStep,
  toDirection,
  toPoint,
  toRadians,
  type Vector,
} from "../math";
import { getCellNoise, getFractalNoise, getNoise } from "../noise";
import type { Circle, SceneDesign } from "../scenes/sceneDesign";
import { HILLS } from "./hills";
import { PolarGrid, toGridPosition } from "./polarGrid";
import { createShoreDistanceGrid, MAP_SCALE, toGroundPoint } from "./shoreline";

const RAY_COUNT = 1536;
export const RING_COUNT = 1100;
const EYE_HEIGHT_M = 1.9;
const SUN_PITCH_DEG = 36;
const PLATEAU_HEIGHT_M = 34;
const CLIFF_WIDTH_M = 15;
const BEACH_WIDTH_M = 62;
/** The radius of the rounded top of the knoll on which the viewer stands. */
const KNOLL_TOP_RADIUS_M = 5;

export interface Terrain {
  eye: Vector;
  sunDirection: Vector;
  heightsM: PolarGrid;
  /** Negative at sea. */
  shoreDistancesM: PolarGrid;
  /** 1 where the shore is sand, and 0 where it is rock. */
  beachWeights: PolarGrid;
  /** How much more sunlight the ground gets than level ground does; negative in shade. */
  lighting: PolarGrid;
}

/** Returns a function that gives how far a point is inside the nearest of `circles`; negative outside. */
function createCircleField(circles: Circle[]): (point: Point) => number {
  const centers = circles.map(toPoint);
  return (point) =>
    circles.reduce(
      (depthM, { radiusM }, index) =>
        Math.max(depthM, radiusM - getDistance(point, centers[index])),
      -Infinity,
    );
}

function createShoreGrid(design: SceneDesign, beachWeights: PolarGrid): PolarGrid {
  const realDistancesM = createShoreDistanceGrid(design.viewpoint);
  const getHeadlandDepthM = createCircleField(design.headlands);
  const getCoveDepthM = createCircleField(design.coves);

  return new PolarGrid(RAY_COUNT, RING_COUNT, (point) => {
    const { x, y } = point;
    const position = toGridPosition(point);
    const distanceM = Math.max(
      Math.min(realDistancesM.getValue(position), -getCoveDepthM(point)),
      getHeadlandDepthM(point),
    );
    const inletM = 26 * (getNoise(x / 46, y / 46) - 0.5);
    const buttressM = 13 * (0.45 - getCellNoise(x / 17, y / 17).distance);
    return distanceM + (inletM + buttressM) * (1 - 0.9 * beachWeights.getValue(position));
  });
}

/** Returns a function that gives the height that the land would have without a coast. */
function createInlandHeightField({ viewpoint }: SceneDesign): (point: Point) => number {
  const centers = HILLS.map((hill) => toGroundPoint(hill, viewpoint));
  const hillHeightsM = new PolarGrid(900, 500, (point) => {
    const distanceM = getLength(point.x, point.y);
    const warpSizeM = 120 + distanceM * 0.03;
    const warpStrength = interpolateNumber(0.28, 0.85, smoothStep(2600, 6000, distanceM));
    const warp =
      1 + warpStrength * (getFractalNoise(point.x / warpSizeM, point.y / warpSizeM) - 0.5);
    // Summing squares joins neighbouring hills without stacking them.
    const squaredHeight = HILLS.reduce((sum, { heightM, radiusM }, index) => {
      const offset = (getDistance(point, centers[index]) * warp) / (radiusM * MAP_SCALE);
      return sum + ((heightM - PLATEAU_HEIGHT_M) / (1 + 0.6 * offset * offset) ** 2) ** 2;
    }, 0);
    return Math.sqrt(squaredHeight) * (1.3 - 0.3 * warp);
  });

  return (point) => {
    const hillHeightM = hillHeightsM.getValue(toGridPosition(point));
    const roughness = getFractalNoise(point.x / 190, point.y / 190) - 0.5;
    return PLATEAU_HEIGHT_M + hillHeightM + roughness * Math.min(32, 20 + hillHeightM * 0.25);
  };
}

/** Returns 1 at the viewpoint, falling towards 0 at a rate that varies with the bearing. */
function getKnollWeight({ x, y }: Point, knoll: SceneDesign["knoll"]): number {
  const turnRad = Math.atan2(x, y) - toRadians(knoll.steepestBearingDeg);
  const steepness =
    1 + 0.22 * Math.cos(turnRad) + 0.2 * Math.cos(3 * turnRad) + 0.07 * Math.cos(7 * turnRad);
  const offsetM = getLength(x, y, KNOLL_TOP_RADIUS_M) - KNOLL_TOP_RADIUS_M;
  return Math.exp((-offsetM * steepness) / knoll.radiusM);
}

/** Returns 0 at the foot of a cliff and 1 at its top. The value continues beyond both. */
export function getCliffFraction(shoreDistanceM: number, beachWeight: number): number {
  return (shoreDistanceM - BEACH_WIDTH_M * beachWeight) / (CLIFF_WIDTH_M * (1 + beachWeight));
}

function createLightingGrid(heightsM: PolarGrid, sunDirection: Vector): PolarGrid {
  const getHeightM = (x: number, y: number): number => heightsM.getValue(toGridPosition({ x, y }));
  return new PolarGrid(RAY_COUNT, RING_COUNT, ({ x, y }) => {
    const stepM = 0.5 + getLength(x, y) * 0.006;
    const normal = normalizeVector({
      x: getHeightM(x - stepM, y) - getHeightM(x + stepM, y),
      y: getHeightM(x, y - stepM) - getHeightM(x, y + stepM),
      z: 2 * stepM,
    });
    return getDotProduct(normal, sunDirection) - sunDirection.z;
  });
}

export function createTerrain(design: SceneDesign): Terrain {
  const getBeachDepthM = createCircleField(design.beaches);
  const beachWeights = new PolarGrid(360, 400, (point) =>
    smoothStep(-20, 45, getBeachDepthM(point)),
  );
  const shoreDistancesM = createShoreGrid(design, beachWeights);
  const getInlandHeightM = createInlandHeightField(design);

  const heightsM = new PolarGrid(RAY_COUNT, RING_COUNT, (point) => {
    const position = toGridPosition(point);
    const shoreDistanceM = shoreDistancesM.getValue(position);
    const beachWeight = beachWeights.getValue(position);
    const cliffFraction = clampNumber(getCliffFraction(shoreDistanceM, beachWeight));
    if (cliffFraction === 0) return 0;

    const inlandHeightM = getInlandHeightM(point);
    const cliffHeightM =
      (19 + inlandHeightM * 0.27) *
      (1 - 0.66 * beachWeight) *
      (0.8 + 0.4 * getNoise(point.x / 55, point.y / 55));
    const slopeFraction =
      (shoreDistanceM - BEACH_WIDTH_M * beachWeight) / (inlandHeightM * (0.8 + 2 * beachWeight));
    const slopeHeightM = interpolateNumber(inlandHeightM, cliffHeightM, Math.exp(-slopeFraction));
    const heightM = interpolateNumber(
      slopeHeightM,
      design.knoll.heightM,
      getKnollWeight(point, design.knoll),
    );
    return heightM * (1 - (1 - cliffFraction) ** 2);
  });

  const sunDirection = toDirection(toRadians(design.sunBearingDeg), toRadians(SUN_PITCH_DEG));
  const eye = { x: 0, y: 0, z: heightsM.getValue(toGridPosition({ x: 0, y: 0 })) + EYE_HEIGHT_M };
  return {
    eye,
    sunDirection,
    heightsM,
    shoreDistancesM,
    beachWeights,
    lighting: createLightingGrid(heightsM, sunDirection),
  };
}

/** What the terrain holds at one point. */
export interface Ground extends Vector {
  distanceM: number;
  shoreDistanceM: number;
  beachWeight: number;
  light: number;
}

export function getGround(terrain: Terrain, point: Point): Ground {
  const position = toGridPosition(point);
  return {
    x: point.x,
    y: point.y,
    z: terrain.heightsM.getValue(position),
    distanceM: getLength(point.x, point.y),
    shoreDistanceM: terrain.shoreDistancesM.getValue(position),
    beachWeight: terrain.beachWeights.getValue(position),
    light: terrain.lighting.getValue(position),
  };
}
