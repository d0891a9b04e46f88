import type { TileStore } from "@/services/tileStore";

const pngsByPath = new Map<string, Uint8Array>();
const versionsByTileSet = new Map<string, string>();

/** Holds tiles in memory, so that each page load unpacks them again. */
export const standInTileStore: TileStore = {
  getDirectory: (tileSet) => tileSet,
  isComplete: (tileSet, version) => versionsByTileSet.get(tileSet) === version,
  clear: (tileSet) => void versionsByTileSet.delete(tileSet),
  writeTile: (tileSet, tilePath, png) => void pngsByPath.set(`${tileSet}/${tilePath}`, png),
  markComplete: (tileSet, version) => void versionsByTileSet.set(tileSet, version),
};

export function readTile(directory: string, tilePath: string): Uint8Array | undefined {
  return pngsByPath.get(`${directory}/${tilePath}`);
}
