import type { Locality } from "@glannau/core/content/locality";
import type { PolygonGeometry } from "@glannau/core/geo/geometry";
import {
  type PlanePoint,
  projectToMercator,
  unprojectFromMercator,
} from "@glannau/core/geo/mercator";
import { isPointInPolygon } from "@glannau/core/geo/polygons";
import { getWorldSize, type Size } from "@glannau/core/geo/viewport";

import { type Font, FONTS, measureTextWidth } from "./fonts";

/** A rectangle on the world at one zoom, in points. */
interface Box extends Size {
  left: number;
  top: number;
}

interface LabelLine {
  text: string;
  font: Font;
  sizePt: number;
}

export interface Label extends Size {
  locality: Locality;
  minZoom: number;
  lines: LabelLine[];
}

export interface PlacedLabel {
  label: Label;
  box: Box;
  /** Marks the locality's position, unless the text lies over it. */
  dot?: PlanePoint;
}

export const LINE_HEIGHT_PT = 13;
const LABEL_SPACING_PT = 7;
const DOT_GAP_PT = 6;
/** Up to this zoom, zone markers line the coast, so names stand back from it and have no dot. */
const MAX_OVERVIEW_ZOOM = 7;
const OVERVIEW_GAP_PT = 18;
/** In order of preference: east, west, north, south, then the diagonals. */
const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
];
const SAMPLE_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

/** Welsh first; a name that is the same in both languages takes one line. */
function createLines({ kind, nameCy, nameEn }: Locality): LabelLine[] {
  const names = [...new Set([nameCy, nameEn])].filter((name) => name !== "");
  return names.map((text, index) => {
    if (kind === "water") return { text, font: FONTS.serifItalic, sizePt: 13 };
    if (index === 0) return { text, font: FONTS.semiBold, sizePt: 12 };
    return { text, font: FONTS.regular, sizePt: 11 };
  });
}

/** Returns a measured label for each locality that has a `labelMinZoom`, most important first. */
export async function createLabels(localities: Locality[]): Promise<Label[]> {
  const labels: Label[] = [];
  for (const locality of localities) {
    if (locality.labelMinZoom === undefined) continue;

    const lines = createLines(locality);
    const widths = await Promise.all(
      lines.map(({ text, font, sizePt }) => measureTextWidth(text, font, sizePt)),
    );
    const size = { width: Math.max(...widths), height: lines.length * LINE_HEIGHT_PT };
    labels.push({ locality, minZoom: locality.labelMinZoom, lines, ...size });
  }
  return labels.sort((first, second) => first.minZoom - second.minZoom);
}

export function doBoxesOverlap(first: Box, second: Box, gapPt: number): boolean {
  return (
    first.left < second.left + second.width + gapPt &&
    second.left < first.left + first.width + gapPt &&
    first.top < second.top + second.height + gapPt &&
    second.top < first.top + first.height + gapPt
  );
}

export function getOccupiedBoxes({ box, dot }: PlacedLabel): Box[] {
  return dot ? [box, { left: dot.x, top: dot.y, width: 0, height: 0 }] : [box];
}

function doLabelsCollide(first: PlacedLabel, second: PlacedLabel): boolean {
  return getOccupiedBoxes(first).some((firstBox) =>
    getOccupiedBoxes(second).some((secondBox) =>
      doBoxesOverlap(firstBox, secondBox, LABEL_SPACING_PT),
    ),
  );
}

function getLandFraction(box: Box, zoom: number, land: PolygonGeometry): number {
  const samples = SAMPLE_FRACTIONS.flatMap((fraction) =>
    [box.top, box.top + box.height].map((y) =>
      unprojectFromMercator({
        x: (box.left + fraction * box.width) / getWorldSize(zoom),
        y: y / getWorldSize(zoom),
      }),
    ),
  );
  return samples.filter((sample) => isPointInPolygon(sample, land)).length / samples.length;
}

/** Lowest wholly on land, next wholly at sea, and highest where the shoreline crosses the text. */
function getPlacementCost(landFraction: number): number {
  return Math.min(1 - landFraction, landFraction + 0.3);
}

/** Returns the positions that `label` may take at `zoom`, best first. */
function getCandidates(label: Label, zoom: number, land: PolygonGeometry): PlacedLabel[] {
  const { locality, width, height } = label;
  const position = projectToMercator(locality);
  const anchor = { x: position.x * getWorldSize(zoom), y: position.y * getWorldSize(zoom) };
  const centeredBox = { left: anchor.x - width / 2, top: anchor.y - height / 2, width, height };
  const isIsland = locality.kind === "island";
  if (locality.kind === "water" || (isIsland && getLandFraction(centeredBox, zoom, land) > 0.7)) {
    return [{ label, box: centeredBox }];
  }

  const hasDot = zoom > MAX_OVERVIEW_ZOOM && !isIsland;
  const gapsPt = hasDot ? [DOT_GAP_PT] : [OVERVIEW_GAP_PT];
  if (isIsland) gapsPt.unshift(DOT_GAP_PT);
  return gapsPt
    .flatMap((gapPt) =>
      DIRECTIONS.map(([signX, signY]) => {
        const axisGapPt = signX !== 0 && signY !== 0 ? gapPt / 2 : gapPt;
        const left = centeredBox.left + signX * (width / 2 + axisGapPt);
        const top = centeredBox.top + signY * (height / 2 + axisGapPt);
        return { left, top, width, height };
      }),
    )
    .map((box) => ({ box, cost: getPlacementCost(getLandFraction(box, zoom, land)) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ box }) => ({ label, box, dot: hasDot ? anchor : undefined }));
}

/** Places `labels` in order at `zoom`, and omits each one that would collide wherever it went. */
export function placeLabels(labels: Label[], zoom: number, land: PolygonGeometry): PlacedLabel[] {
  const placedLabels: PlacedLabel[] = [];
  for (const label of labels.filter(({ minZoom }) => minZoom <= zoom)) {
    const placement = getCandidates(label, zoom, land).find(
      (candidate) => !placedLabels.some((placed) => doLabelsCollide(candidate, placed)),
    );
    if (placement) placedLabels.push(placement);
  }
  return placedLabels;
}
