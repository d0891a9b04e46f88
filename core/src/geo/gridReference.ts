import OsGridRef, { LatLon as GeodeticPoint } from "geodesy/osgridref.js";

import { isPointInBounds } from "./bounds";
import type { Bounds, LatLon } from "./geometry";

/** A position on the British National Grid (EPSG:27700). */
interface GridPosition {
  eastingM: number;
  northingM: number;
}

/** A grid square, given by its south-west corner and the length of its side. */
export interface GridSquare extends GridPosition {
  resolutionM: number;
}

const GRID_RESOLUTIONS_M = [1, 10, 100, 1000, 10_000] as const;

/** The side of the square of a 10, 8, 6, 4 or 2-figure grid reference. */
export type GridResolutionM = (typeof GRID_RESOLUTIONS_M)[number];

const SIX_FIGURE_RESOLUTION_M = 100;
const LETTERED_SQUARE_M = 100_000;
const TETRAD_M = 2000;
const GRID_WIDTH_M = 700_000;
const GRID_HEIGHT_M = 1_300_000;

/** A 5 by 5 block, in rows from the north-west corner. */
const SQUARE_LETTERS = "ABCDEFGHJKLMNOPQRSTUVWXYZ";
/** The 5 by 5 tetrads of a 10 km square, in columns from the south-west corner. */
const TETRAD_LETTERS = "ABCDEFGHIJKLMNPQRSTUVWXYZ";
const BLOCK_SIZE = 5;
/** The grid's origin, square SV, counted in 100 km squares from the south-west of square VV. */
const ORIGIN = { column: 10, row: 5 };

/** Covers mainland Britain and lies wholly on the grid, outside which geodesy throws. */
const PROJECTION_BOUNDS: Bounds = { west: -7.5, south: 49.95, east: 2, north: 61 };

function isOnGrid({ eastingM, northingM }: GridPosition): boolean {
  return eastingM >= 0 && eastingM < GRID_WIDTH_M && northingM >= 0 && northingM < GRID_HEIGHT_M;
}

/** Converts a WGS84 `point`. Returns undefined outside `PROJECTION_BOUNDS`. */
export function toGridPosition(point: LatLon): GridPosition | undefined {
  if (!isPointInBounds(point, PROJECTION_BOUNDS)) return undefined;

  const { easting, northing } = new GeodeticPoint(point.lat, point.lon).toOsGrid();
  return { eastingM: easting, northingM: northing };
}

/** Converts to WGS84. Throws a RangeError if the position is off the grid. */
export function fromGridPosition({ eastingM, northingM }: GridPosition): LatLon {
  const { lat, lon } = new OsGridRef(eastingM, northingM).toLatLon();
  return { lat, lon };
}

export function getGridSquareCenter({ eastingM, northingM, resolutionM }: GridSquare): LatLon {
  const offsetM = resolutionM / 2;
  return fromGridPosition({ eastingM: eastingM + offsetM, northingM: northingM + offsetM });
}

function getSquareLetter(column: number, row: number): string {
  return SQUARE_LETTERS[(BLOCK_SIZE - 1 - row) * BLOCK_SIZE + column];
}

function parseSquareLetter(letter: string): { column: number; row: number } {
  const index = SQUARE_LETTERS.indexOf(letter);
  return { column: index % BLOCK_SIZE, row: BLOCK_SIZE - 1 - Math.floor(index / BLOCK_SIZE) };
}

/**
 * Returns the reference of the square that holds `position`: truncated, with leading zeros.
 * `separator` goes between the letters, the easting and the northing.
 */
export function formatGridReference(
  { eastingM, northingM }: GridPosition,
  resolutionM: GridResolutionM,
  separator = "",
): string {
  const column = Math.floor(eastingM / LETTERED_SQUARE_M) + ORIGIN.column;
  const row = Math.floor(northingM / LETTERED_SQUARE_M) + ORIGIN.row;
  const letters =
    getSquareLetter(Math.floor(column / BLOCK_SIZE), Math.floor(row / BLOCK_SIZE)) +
    getSquareLetter(column % BLOCK_SIZE, row % BLOCK_SIZE);

  const digitCount = Math.round(Math.log10(LETTERED_SQUARE_M / resolutionM));
  const figures = [eastingM, northingM].map((valueM) =>
    String(Math.floor((valueM % LETTERED_SQUARE_M) / resolutionM)).padStart(digitCount, "0"),
  );
  return [letters, ...figures].join(separator);
}

/** Returns the grid reference of a WGS84 `point`, or undefined if it is off the grid. */
export function getGridReference(
  point: LatLon,
  resolutionM: GridResolutionM = SIX_FIGURE_RESOLUTION_M,
  separator = "",
): string | undefined {
  const position = toGridPosition(point);
  return position && formatGridReference(position, resolutionM, separator);
}

/**
 * Returns the finest resolution that is no finer than `accuracyM`. A position with no accuracy,
 * such as a tap on the map, gets six figures.
 */
export function getGridResolutionM(accuracyM: number | null | undefined): GridResolutionM {
  const minResolutionM = accuracyM ?? SIX_FIGURE_RESOLUTION_M;
  return GRID_RESOLUTIONS_M.find((resolutionM) => resolutionM >= minResolutionM) ?? 10_000;
}

function getTetrad(square: GridSquare, letter: string): GridSquare {
  const index = TETRAD_LETTERS.indexOf(letter);
  return {
    eastingM: square.eastingM + Math.floor(index / BLOCK_SIZE) * TETRAD_M,
    northingM: square.northingM + (index % BLOCK_SIZE) * TETRAD_M,
    resolutionM: TETRAD_M,
  };
}

/**
 * Parses a reference of 2 to 10 figures (`SM725093`, `sm 725 093`) or a tetrad (`SM70J`). Returns
 * undefined if `text` is neither, or names a square off the grid.
 */
export function parseGridReference(text: string): GridSquare | undefined {
  const match = /^([A-HJ-Z])([A-HJ-Z])\s*(\d{1,10})(?:\s+(\d{1,5}))?\s*([A-NP-Z])?$/.exec(
    text.trim().toUpperCase(),
  );
  if (!match) return undefined;

  const [, firstLetter, secondLetter, firstGroup, secondGroup = "", tetradLetter = ""] = match;
  const digits = firstGroup + secondGroup;
  const digitCount = digits.length / 2;
  if (!Number.isInteger(digitCount)) return undefined;
  if (secondGroup !== "" && secondGroup.length !== digitCount) return undefined;
  if (tetradLetter !== "" && digitCount !== 1) return undefined;

  const block = parseSquareLetter(firstLetter);
  const cell = parseSquareLetter(secondLetter);
  const column = block.column * BLOCK_SIZE + cell.column - ORIGIN.column;
  const row = block.row * BLOCK_SIZE + cell.row - ORIGIN.row;
  const resolutionM = LETTERED_SQUARE_M / 10 ** digitCount;
  const square = {
    eastingM: column * LETTERED_SQUARE_M + Number(digits.slice(0, digitCount)) * resolutionM,
    northingM: row * LETTERED_SQUARE_M + Number(digits.slice(digitCount)) * resolutionM,
    resolutionM,
  };
  if (!isOnGrid(square)) return undefined;
  return tetradLetter === "" ? square : getTetrad(square, tetradLetter);
}
