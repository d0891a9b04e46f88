import { readdirSync, readFileSync } from "node:fs";

function readContentFiles(directoryName) {
  const directoryUrl = new URL(`../../../content/${directoryName}/`, import.meta.url);
  return readdirSync(directoryUrl).map((fileName) =>
    JSON.parse(readFileSync(new URL(fileName, directoryUrl), "utf8")),
  );
}

export function readPolygonItems(directoryName) {
  return readContentFiles(directoryName).map(({ properties, geometry }) => ({
    ...properties,
    polygon: geometry,
  }));
}

export function readLocalities() {
  return readContentFiles("localities");
}

export function createRectangleRing(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
