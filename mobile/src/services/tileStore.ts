export const TILE_SIZE_PX = 512;
export const MIN_TILE_ZOOM = 5;
export const MAX_TILE_ZOOM = 13;

/** Holds unpacked basemap tiles where the map view can read them, one tile set per colour scheme. */
export interface TileStore {
  /** Returns the value for the map view's `tileDirectory`. */
  getDirectory(tileSet: string): string;
  /** Returns true if `tileSet` is marked complete for `version`, and the OS has evicted none of it. */
  isComplete(tileSet: string, version: string): boolean;
  /** Empties `tileSet`. Call it before the first `writeTile`. */
  clear(tileSet: string): void;
  /** `tilePath` is `z/x/y`. */
  writeTile(tileSet: string, tilePath: string, png: Uint8Array): void;
  markComplete(tileSet: string, version: string): void;
}
