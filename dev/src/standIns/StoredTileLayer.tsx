import { type Coords, type DoneCallback, GridLayer } from "leaflet";
import { useEffect } from "react";
import { useMap } from "react-leaflet";

import { TILE_SIZE_PX } from "@/services/tileStore";

import { readTile } from "./tileStore";

/** As on Android, a missing tile is enlarged from one of the three zooms below it. */
const MAX_ZOOM_DIFFERENCE = 3;

async function drawTile(
  canvas: HTMLCanvasElement,
  directory: string,
  { x, y, z }: Coords,
): Promise<void> {
  for (let difference = 0; difference <= MAX_ZOOM_DIFFERENCE; difference++) {
    const png = readTile(directory, `${z - difference}/${x >> difference}/${y >> difference}`);
    if (png === undefined) continue;

    const scale = 2 ** difference;
    const bitmap = await createImageBitmap(new Blob([png.slice()]));
    const [left, top] = [x, y].map((index) => -(index % scale) * TILE_SIZE_PX);
    canvas
      .getContext("2d")
      ?.drawImage(bitmap, left, top, scale * TILE_SIZE_PX, scale * TILE_SIZE_PX);
    return;
  }
}

class StoredTileGrid extends GridLayer {
  directory = "";

  createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = Object.assign(document.createElement("canvas"), {
      width: TILE_SIZE_PX,
      height: TILE_SIZE_PX,
    });
    // Closes the hairline gaps between tiles at a fractional zoom, as Leaflet does for images.
    canvas.style.mixBlendMode = "plus-lighter";
    drawTile(canvas, this.directory, coords).then(() => done(undefined, canvas), done);
    return canvas;
  }
}

export function StoredTileLayer({ directory }: { directory: string }): null {
  const map = useMap();
  useEffect(() => {
    const layer = Object.assign(new StoredTileGrid(), { directory }).addTo(map);
    return () => void layer.remove();
  }, [map, directory]);
  return null;
}
