export const TILE_VERSION = "0";
