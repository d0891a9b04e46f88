import type { Canvas } from "../canvas";
import { findField, getCover } from "../landscape/cover";
import { addHeight, FULL_TURN_RAD, getDistance, toPoint } from "../math";
import { createRandom, type GetRandom, getNoise, selectItem } from "../noise";
import type { Cover, VersionDesign } from "../scenes/sceneDesign";
import { getCliffFraction, getGround, type Ground, type Terrain } from "../terrain/terrain";
import { drawHedgeShrub, PLANT_LAYERS, type PlantLayer } from "./plants";
import type { DrawPlant, SceneObject } from "./sceneObject";

type Spacing = Omit<PlantLayer, "mixes">;
type SelectPlant = (ground: Ground, getRandom: GetRandom) => DrawPlant | undefined;

const HEDGE_SPACING: Spacing = {
  spacingM: 1,
  spacingRatio: 0.005,
  minDistanceM: 30,
  maxDistanceM: 800,
  overhangM: 0,
};
const HEDGE_HALF_WIDTH_M = 1;
const MAX_PLANT_HEIGHT_M = 1.2;
const SHORT_COVERS: Cover[] = ["path", "turf", "pasture"];

/** Offers `selectPlant` the positions of a jittered polar grid, which are the same in both versions. */
function scatterPlants(
  canvas: Canvas,
  terrain: Terrain,
  spacing: Spacing,
  selectPlant: SelectPlant,
): SceneObject[] {
  const objects: SceneObject[] = [];
  let seed = 0;
  for (let ringDistanceM = spacing.minDistanceM; ringDistanceM < spacing.maxDistanceM;) {
    const stepM = Math.max(spacing.spacingM, ringDistanceM * spacing.spacingRatio);
    const positionCount = Math.round((FULL_TURN_RAD * (ringDistanceM + stepM / 2)) / stepM);
    for (let index = 0; index < positionCount; index++) {
      const getRandom = createRandom(seed++);
      const ground = getGround(
        terrain,
        toPoint({
          bearingDeg: (360 * (index + getRandom())) / positionCount,
          distanceM: ringDistanceM + stepM * getRandom(),
        }),
      );
      if (getCliffFraction(ground.shoreDistanceM, ground.beachWeight) < 0.9) continue;

      const drawPlant = selectPlant(ground, getRandom);
      if (drawPlant === undefined || !canvas.isVisible(addHeight(ground, MAX_PLANT_HEIGHT_M)))
        continue;
      objects.push({
        distanceM: ground.distanceM - spacing.overhangM,
        draw: () => drawPlant({ canvas, ground, sunDirection: terrain.sunDirection, getRandom }),
      });
    }
    ringDistanceM += stepM;
  }
  return objects;
}

export function createVegetation(
  canvas: Canvas,
  terrain: Terrain,
  version: VersionDesign,
): SceneObject[] {
  const clearings = version.sprites
    .filter(({ altitudeM }) => altitudeM === undefined)
    .map((animal) => ({ center: toPoint(animal), radiusM: animal.distanceM * 0.26 }));

  const hedges = scatterPlants(canvas, terrain, HEDGE_SPACING, (ground) => {
    const isOnBank =
      (findField(ground, version)?.boundaryDistanceM ?? Infinity) < HEDGE_HALF_WIDTH_M;
    return isOnBank && getNoise(ground.x / 14, ground.y / 14) < version.hedgeShare
      ? drawHedgeShrub
      : undefined;
  });

  const plants = PLANT_LAYERS.flatMap((layer) =>
    scatterPlants(canvas, terrain, layer, (ground, getRandom) => {
      if (findField(ground, version)) return undefined;
      const cover = getCover(ground, version);
      const wouldHideAnimal =
        !SHORT_COVERS.includes(cover) &&
        clearings.some(({ center, radiusM }) => getDistance(center, ground) < radiusM);
      const mix = layer.mixes[wouldHideAnimal ? "flowerTurf" : cover];
      return mix && getRandom() < mix.density ? selectItem(mix.plants, getRandom()) : undefined;
    }),
  );
  return [...hedges, ...plants];
}
