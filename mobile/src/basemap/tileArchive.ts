import { strFromU8, unzipSync } from "fflate";

/** The entry that maps each `z/x/y` path to the entry of its PNG. Identical tiles share one. */
export const TILE_INDEX_NAME = "index.json";

interface ArchivedTile {
  path: string;
  png: Uint8Array;
}

/** Returns the tiles of a bundled ZIP `archive`, lowest zoom first. */
export function readTileArchive(archive: Uint8Array): ArchivedTile[] {
  const entries = unzipSync(archive);
  const entryNamesByPath = JSON.parse(strFromU8(entries[TILE_INDEX_NAME])) as Record<
    string,
    string
  >;
  return Object.entries(entryNamesByPath).map(([path, entryName]) => ({
    path,
    png: entries[entryName],
  }));
}
