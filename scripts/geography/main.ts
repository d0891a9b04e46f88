import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createAreas } from "./areas";
import { createLandData } from "./landChunks";
import { sampleShoreline } from "./shoreline";
import { readAreaExtents, readLand } from "./sources";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

async function writeJson(relativePath: string, value: unknown): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, `${JSON.stringify(value)}\n`);
}

const land = readLand();
const extents = readAreaExtents();
const shoreline = sampleShoreline(land, extents);
const areas = createAreas(extents, shoreline);

await writeJson("core/src/geo/generated/land.json", createLandData(land));
await writeJson("core/src/geo/generated/shoreline.json", {
  lats: shoreline.map(([, lat]) => lat),
  lons: shoreline.map(([lon]) => lon),
});
for (const area of areas) await writeJson(`content/areas/${area.properties.id}.geojson`, area);

console.log(`Wrote ${shoreline.length} shoreline points and ${areas.length} areas`);
