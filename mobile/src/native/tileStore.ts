import { Directory, File, Paths } from "expo-file-system";

import type { TileStore } from "@/services/tileStore";

// Not the cache directory: Android evicts single files from it, which would leave holes in the map.
function getTileSetDirectory(tileSet: string): Directory {
  return new Directory(Paths.document, "basemap", tileSet);
}

function getCompletionFile(tileSet: string, version: string): File {
  return new File(getTileSetDirectory(tileSet), `complete-${version}`);
}

/** Stores tiles as `z/x/y` with no extension, which is the layout of `UrlTile`'s cache. */
export const nativeTileStore: TileStore = {
  getDirectory: (tileSet) => getTileSetDirectory(tileSet).uri.replace(/\/$/, ""),
  isComplete: (tileSet, version) => getCompletionFile(tileSet, version).exists,
  clear(tileSet) {
    const directory = getTileSetDirectory(tileSet);
    if (directory.exists) directory.delete();
  },
  writeTile(tileSet, tilePath, png) {
    const file = new File(getTileSetDirectory(tileSet), tilePath);
    file.create({ intermediates: true });
    file.write(png);
  },
  markComplete: (tileSet, version) => getCompletionFile(tileSet, version).create(),
};
