import { readFileSync } from "node:fs";

import { getShorelinePoints } from "@glannau/core/geo/coast";
import { projectToMercator } from "@glannau/core/geo/mercator";

import { readTileArchive } from "@/basemap/tileArchive";

const readArchiveFile = (scheme) => readFileSync(`${__dirname}/../../assets/basemap/${scheme}.zip`);

describe("the bundled archives", () => {
  it("total at most 10 MB", () => {
    expect(readArchiveFile("light").length + readArchiveFile("dark").length).toBeLessThanOrEqual(
      10_000_000,
    );
  });

  it.each(["light", "dark"])(
    "hold a %s tile at zoom 13 for every point of the Welsh shoreline",
    (scheme) => {
      const storedPaths = new Set(readTileArchive(readArchiveFile(scheme)).map(({ path }) => path));

      const missingPaths = getShorelinePoints()
        .map(projectToMercator)
        .map(({ x, y }) => `13/${Math.floor(x * 2 ** 13)}/${Math.floor(y * 2 ** 13)}`)
        .filter((path) => !storedPaths.has(path));

      expect(missingPaths).toEqual([]);
    },
  );
});
