import { createGradient, parseColor } from "../color";
import type { Cover } from "../scenes/sceneDesign";
import { createFlower, createGrass, createRoundFlower, drawPebble, drawThrift } from "./herbs";
import type { DrawPlant } from "./sceneObject";
import { createShrub } from "./shrubs";

const HEATHER_FOLIAGE = createGradient("#23402F", "#436340", "#7C9455");
const LING_FLOWERS = createGradient("#5C4266", "#A173A3", "#E2B9D4");
const GORSE_FOLIAGE = createGradient("#1B3A2F", "#356040", "#78994F");
const GORSE_FLOWERS = createGradient("#C48A16", "#F0BE28", "#FFE470");

const ling = createShrub({
  kind: "heather",
  radiusM: 0.33,
  foliage: HEATHER_FOLIAGE,
  flowers: LING_FLOWERS,
  flowerShare: 0.8,
});
const youngLing = createShrub({
  kind: "heather",
  radiusM: 0.26,
  foliage: HEATHER_FOLIAGE,
  flowers: LING_FLOWERS,
  flowerShare: 0.42,
});
const bellHeather = createShrub({
  kind: "heather",
  radiusM: 0.28,
  foliage: HEATHER_FOLIAGE,
  flowers: createGradient("#642F58", "#A9548C", "#E39BC2"),
  flowerShare: 0.75,
});
const oldHeather = createShrub({
  kind: "heather",
  radiusM: 0.4,
  foliage: createGradient("#2B2D24", "#5F563A", "#A8955F"),
  flowers: createGradient("#5F4450", "#96707F", "#C7A2A8"),
  flowerShare: 0.3,
  deadBranchCount: 4,
});
const gorse = createShrub({
  kind: "gorse",
  radiusM: 0.38,
  foliage: GORSE_FOLIAGE,
  flowers: GORSE_FLOWERS,
  flowerShare: 0.58,
});
const oldGorse = createShrub({
  kind: "gorse",
  radiusM: 0.46,
  foliage: createGradient("#1C3129", "#44603C", "#9AA35C"),
  flowers: GORSE_FLOWERS,
  flowerShare: 0.27,
  deadBranchCount: 2,
});

export const drawHedgeShrub = createShrub({
  kind: "gorse",
  radiusM: 0.65,
  foliage: createGradient("#2F5340", "#4F7847", "#8FA85A"),
  flowers: GORSE_FLOWERS,
  flowerShare: 0.14,
});

const shortGrass = createGrass(0.1, 5, createGradient("#4F7A45", "#84A254", "#C6CA76"));
const ryegrass = createGrass(0.11, 5, createGradient("#42733F", "#739F4C", "#B4CD6E"));
const longGrass = createGrass(0.33, 7, createGradient("#2F5C40", "#6F964D", "#D3CF7E"));
const dryGrass = createGrass(0.3, 12, createGradient("#6C7644", "#ADA764", "#E6D79C"));

const WHITE_PETALS = createGradient("#DCE2DC", "#FFFEF6");
const YELLOW_PETALS = createGradient("#EDB520", "#FFE45C");
const oxeyeDaisy = createFlower({
  heightM: 0.42,
  radiusM: 0.052,
  headCount: 4,
  petalCount: 12,
  petals: WHITE_PETALS,
  centerColor: parseColor("#F0B929"),
});
const buttercup = createFlower({
  heightM: 0.36,
  radiusM: 0.028,
  headCount: 6,
  petalCount: 5,
  petals: YELLOW_PETALS,
  centerColor: parseColor("#D39A18"),
});
const tormentil = createFlower({
  heightM: 0.07,
  radiusM: 0.022,
  headCount: 5,
  petalCount: 4,
  petals: YELLOW_PETALS,
  centerColor: parseColor("#D98E1A"),
});
const squill = createFlower({
  heightM: 0.12,
  radiusM: 0.026,
  headCount: 5,
  petalCount: 6,
  petals: createGradient("#7F8FDB", "#BCC8F5"),
  centerColor: parseColor("#4F5BA8"),
});
const redClover = createRoundFlower(0.32, createGradient("#8E3573", "#C45A9E", "#EDA6CF"));

/** Plants that are scattered together, at one spacing. */
export interface PlantLayer {
  spacingM: number;
  /** Further out, the spacing grows to this fraction of the distance. */
  spacingRatio: number;
  minDistanceM: number;
  maxDistanceM: number;
  /** A plant is drawn over the grass that is up to this much nearer. */
  overhangM: number;
  /** For each cover, the share of positions that are filled, and the equally likely plants. */
  mixes: Partial<Record<Cover, { density: number; plants: DrawPlant[] }>>;
}

export const PLANT_LAYERS: PlantLayer[] = [
  {
    spacingM: 0.56,
    spacingRatio: 0.013,
    minDistanceM: 1,
    maxDistanceM: 420,
    overhangM: 0.25,
    mixes: {
      heather: { density: 0.85, plants: [ling, ling, ling, youngLing, bellHeather, bellHeather] },
      oldHeather: { density: 0.85, plants: [oldHeather] },
      gorse: { density: 0.8, plants: [gorse] },
      oldGorse: { density: 0.7, plants: [oldGorse, oldGorse, oldGorse, oldHeather] },
    },
  },
  {
    spacingM: 0.36,
    spacingRatio: 0.028,
    minDistanceM: 0.3,
    maxDistanceM: 70,
    overhangM: 0.25,
    mixes: {
      turf: { density: 0.07, plants: [dryGrass, drawPebble] },
      flowerTurf: { density: 0.4, plants: [tormentil, tormentil, dryGrass] },
      meadow: { density: 0.62, plants: [oxeyeDaisy, oxeyeDaisy, buttercup, buttercup, redClover] },
      thrift: { density: 0.62, plants: [drawThrift, drawThrift, drawThrift, squill] },
    },
  },
  {
    spacingM: 0.062,
    spacingRatio: 0.028,
    minDistanceM: 0,
    maxDistanceM: 45,
    overhangM: 0,
    mixes: {
      path: { density: 0.14, plants: [drawPebble] },
      turf: { density: 0.62, plants: [shortGrass] },
      flowerTurf: { density: 0.62, plants: [shortGrass] },
      pasture: { density: 0.7, plants: [ryegrass] },
      meadow: { density: 0.5, plants: [longGrass] },
      thrift: { density: 0.5, plants: [shortGrass, shortGrass, longGrass] },
      heather: { density: 0.3, plants: [shortGrass] },
      gorse: { density: 0.3, plants: [shortGrass] },
      oldHeather: { density: 0.2, plants: [shortGrass, shortGrass, dryGrass] },
      oldGorse: { density: 0.2, plants: [shortGrass, shortGrass, dryGrass] },
    },
  },
];
