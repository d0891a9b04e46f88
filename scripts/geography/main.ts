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

/** Hermes stores an integer in 4 bytes and a fraction in 8, so the shoreline is scaled to integers. */
const SHORELINE_UNITS_PER_DEGREE = 10_000;

const land = readLand();
const extents = readAreaExtents();
const shoreline = sampleShoreline(land, extents);
const areas = createAreas(extents, shoreline);

await writeJson("core/src/geo/generated/land.json", createLandData(land));
await writeJson("core/src/geo/generated/shoreline.json", {
  unitsPerDegree: SHORELINE_UNITS_PER_DEGREE,
  lats: shoreline.map(([, lat]) => Math.round(lat * SHORELINE_UNITS_PER_DEGREE)),
  lons: shoreline.map(([lon]) => Math.round(lon * SHORELINE_UNITS_PER_DEGREE)),
});
for (const area of areas) await writeJson(`content/areas/${area.properties.id}.geojson`, area);

console.log(`Wrote ${shoreline.length} shoreline points and ${areas.length} areas`);
