import { proxy, useSnapshot } from "valtio";

import { logFailure } from "@/logging/logFailure";
import { getServices } from "@/services/services";

import darkArchive from "../../assets/basemap/dark.zip";
import lightArchive from "../../assets/basemap/light.zip";
import { TILE_VERSION } from "./generated/tileVersion";
import { readTileArchive } from "./tileArchive";

const ARCHIVES = { light: lightArchive, dark: darkArchive };

/** File writes are synchronous, so unpacking yields to the UI after this long. */
const TIME_SLICE_MS = 12;

type TileSetName = keyof typeof ARCHIVES;

interface TileSet {
  status: "packed" | "unpacking" | "ready" | "failed";
  unpackedPercentage: number;
}

const tileSets = proxy<Record<TileSetName, TileSet>>({
  light: { status: "packed", unpackedPercentage: 0 },
  dark: { status: "packed", unpackedPercentage: 0 },
});

async function unpackTileSet(name: TileSetName): Promise<void> {
  const { files, tileStore } = getServices();
  const tiles = readTileArchive(await files.readAsset(ARCHIVES[name]));
  tileStore.clear(name);

  let sliceStartMs = performance.now();
  for (const [index, { path, png }] of tiles.entries()) {
    tileStore.writeTile(name, path, png);
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;

    tileSets[name].unpackedPercentage = Math.floor((100 * index) / tiles.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }
  // Marked last, so that a run that is interrupted starts again.
  tileStore.markComplete(name, TILE_VERSION);
}

/** Unpacks the tile set unless this version is already stored. A failure sets its status to `failed`. */
async function prepareTileSet(name: TileSetName): Promise<void> {
  if (tileSets[name].status === "unpacking") return;

  try {
    if (!getServices().tileStore.isComplete(name, TILE_VERSION)) {
      tileSets[name] = { status: "unpacking", unpackedPercentage: 0 };
      await unpackTileSet(name);
    }
    tileSets[name].status = "ready";
  } catch (error) {
    logFailure(`unpack the ${name} basemap`, error);
    tileSets[name].status = "failed";
  }
}

/** Prepares `firstName` and then the other tile set, so that a change of theme needs no unpacking. */
export async function prepareTileSets(firstName: TileSetName): Promise<void> {
  await prepareTileSet(firstName);
  if (tileSets[firstName].status === "ready")
    await prepareTileSet(firstName === "light" ? "dark" : "light");
}

export function useTileSet(name: TileSetName): TileSet {
  return useSnapshot(tileSets)[name];
}
