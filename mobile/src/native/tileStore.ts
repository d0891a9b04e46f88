import { Directory, File, Paths } from "expo-file-system";

import type { TileStore } from "@/services/tileStore";

/** The cache directory is left out of iCloud backups and of Android's 25 MB backup quota. */
function getTileSetDirectory(tileSet: string): Directory {
  return new Directory(Paths.cache, "basemap", tileSet);
}

/** Written before any tile. Android evicts cached files oldest first, so it deletes this one first. */
function getSentinelFile(tileSet: string): File {
  return new File(getTileSetDirectory(tileSet), "eviction-sentinel");
}

function getCompletionFile(tileSet: string, version: string): File {
  return new File(getTileSetDirectory(tileSet), `complete-${version}`);
}

/** Stores tiles as `z/x/y` with no extension, which is the layout of `UrlTile`'s cache. */
export const nativeTileStore: TileStore = {
  getDirectory: (tileSet) => getTileSetDirectory(tileSet).uri.replace(/\/$/, ""),
  isComplete: (tileSet, version) =>
    getSentinelFile(tileSet).exists && getCompletionFile(tileSet, version).exists,
  clear(tileSet) {
    const directory = getTileSetDirectory(tileSet);
    if (directory.exists) directory.delete();
    getSentinelFile(tileSet).create({ intermediates: true });
  },
  writeTile(tileSet, tilePath, png) {
    const file = new File(getTileSetDirectory(tileSet), tilePath);
    file.create({ intermediates: true });
    file.write(png);
  },
  markComplete: (tileSet, version) => getCompletionFile(tileSet, version).create(),
};
