import { createHash } from "node:crypto";

import { strToU8, type Zippable, zipSync } from "fflate";

import type { BasemapColors } from "@/basemap/basemapStyle";
import { TILE_INDEX_NAME } from "@/basemap/tileArchive";
import { createTileEncoder } from "./tileEncoder";
import type { PlannedTile } from "./tilePlan";
import { createTileSvg } from "./tileSvg";

/** Fixed, so that the same tiles give the same archive bytes. */
const ENTRY_TIME = "2000-01-01T00:00:00";

export function getShortHash(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex").slice(0, 12);
}

/** Renders `tiles` into the ZIP archive that `readTileArchive` reads. */
export async function createTileArchive(
  tiles: PlannedTile[],
  colors: BasemapColors,
): Promise<Uint8Array> {
  const encodeTile = createTileEncoder(colors);
  const entries: Zippable = {};
  const entryNamesByPath: Record<string, string> = {};
  const pngCache = new Map<string, Buffer>();

  for (const { path, viewport, labels, uniformFill } of tiles) {
    const cacheKey = uniformFill ?? path;
    const png =
      pngCache.get(cacheKey) ?? (await encodeTile(createTileSvg(viewport, labels, colors)));
    pngCache.set(cacheKey, png);

    entryNamesByPath[path] = getShortHash(png);
    entries[entryNamesByPath[path]] = png;
  }

  entries[TILE_INDEX_NAME] = [strToU8(JSON.stringify(entryNamesByPath)), { level: 9 }];
  // Level 0 spares the phone from inflating the PNG entries in JavaScript.
  return zipSync(entries, { level: 0, mtime: ENTRY_TIME });
}
