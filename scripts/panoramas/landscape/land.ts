import {
  applyHaze,
  type Color,
  createGradient,
  type Gradient,
  mixColors,
  parseColor,
} from "../color";
import { clampNumber, smoothStep } from "../math";
import { getCellNoise, getFractalNoise, getNoise, hashIntegers } from "../noise";
import type { Cover, VersionDesign } from "../scenes/sceneDesign";
import { getCliffFraction, type Ground } from "../terrain/terrain";
import { findField, getCover, getPatchNoise, getPathOffset } from "./cover";

const ROCK = createGradient("#454F5B", "#666C75", "#8C8582", "#B99B7C", "#D9B383", "#EDD3A4");
const WET_ROCK = parseColor("#2F3B42");
const SAND = createGradient("#C9BC98", "#E6CFA0", "#F3E1B6", "#F6E8C4");
const SOIL = createGradient("#A08A62", "#C6B083", "#DCC99C");
const HEDGE_BANK = parseColor("#4A6B45");
const SUNLIGHT = parseColor("#EFE2A0");
const SHADE = parseColor("#2C5150");
const TURF = createGradient("#547C48", "#819E54", "#B3BA68");

const COVER_COLORS: Record<Cover, Gradient> = {
  path: TURF,
  turf: TURF,
  flowerTurf: TURF,
  pasture: createGradient("#5C9448", "#76AB52", "#93BD60"),
  meadow: createGradient("#5C8347", "#8FA653", "#C7C070"),
  thrift: createGradient("#3F6A44", "#648A4B", "#96A95C"),
  heather: createGradient("#56684A", "#85697C", "#AB7C9C"),
  oldHeather: createGradient("#4E5539", "#6B6044", "#8A7853"),
  gorse: createGradient("#3F5F40", "#6A8446", "#B9AE4E"),
  oldGorse: createGradient("#2C4432", "#475E3B", "#6D7845"),
};

function getRockColor({ x, y, z, light, distanceM, beachWeight }: Ground): Color {
  const facetSizeM = distanceM < 900 ? 6.5 : 20;
  const facet = getCellNoise((x + z * 0.16) / facetSizeM, (y - z * 0.1) / facetSizeM).value;
  const stratum = (z + x * 0.22) / (facetSizeM * 1.7) + facet * 3;
  const block = hashIntegers(Math.floor(stratum), Math.floor(facet * 1000));
  const joint = smoothStep(0.07, 0.02, stratum - Math.floor(stratum));
  const color = ROCK(
    0.62 + light * 0.46 + (facet - 0.5) * 0.5 + (block - 0.5) * 0.16 - joint * 0.18,
  );
  return mixColors(color, WET_ROCK, 0.8 * (1 - beachWeight) * smoothStep(3.4, 2, z - facet * 1.6));
}

function getOpenLandColor(ground: Ground, version: VersionDesign): Color {
  const { x, y, distanceM } = ground;
  const grainSizeM = 0.12 * (distanceM + 2) ** 0.62;
  const grain = getFractalNoise(x / grainSizeM, y / grainSizeM);
  const tone = getPatchNoise(ground, 9) * 1.1 + grain * 0.5 - 0.27;
  // Nearby, the plants supply the colour, and the ground between them is in their shade.
  const color = mixColors(
    TURF(tone - 0.3 * smoothStep(8, 0, distanceM)),
    COVER_COLORS[getCover(ground, version)](tone),
    smoothStep(5, 30, distanceM),
  );
  const pathWeight = smoothStep(1.05, 0.85, getPathOffset(ground, version) + (grain - 0.5) * 1.1);
  return pathWeight > 0
    ? mixColors(color, SOIL(0.5 + grain * 0.6 - 0.45 * getPathOffset(ground, version)), pathWeight)
    : color;
}

function getVegetationColor(ground: Ground, version: VersionDesign): Color {
  const { x, y, light, distanceM } = ground;
  const field = findField(ground, version);
  const color = field
    ? mixColors(
        version.fieldColors(field.value + 0.12 * (getFractalNoise(x / 16, y / 16) - 0.5)),
        HEDGE_BANK,
        0.85 * smoothStep(2.4, 1, field.boundaryDistanceM - distanceM * 0.0012),
      )
    : getOpenLandColor(ground, version);
  return light > 0
    ? mixColors(color, SUNLIGHT, light * 0.6)
    : mixColors(color, SHADE, clampNumber(-light * 0.7, 0, 0.55));
}

export function getLandColor(ground: Ground, version: VersionDesign): Color {
  const { x, y, shoreDistanceM, beachWeight, distanceM } = ground;
  const cliffFraction = getCliffFraction(shoreDistanceM, beachWeight);
  if (cliffFraction > 1) return applyHaze(getVegetationColor(ground, version), distanceM);

  const noise = getNoise(x / 6, y / 6);
  if (cliffFraction < 0)
    return applyHaze(SAND(shoreDistanceM / 42 + noise * 0.12), distanceM * 0.4);
  const isRock = cliffFraction < 0.6 + 0.25 * noise - 0.72 * beachWeight;
  return applyHaze(isRock ? getRockColor(ground) : getVegetationColor(ground, version), distanceM);
}
