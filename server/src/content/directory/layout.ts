import { fileURLToPath } from "node:url";

import type { ContentType } from "@glannau/core/content/content";

/** The repository's `content/` directory. */
export const CONTENT_DIRECTORY = fileURLToPath(new URL("../../../../content", import.meta.url));

/** Tide events are too many for a file each, so they share one array. */
export const TIDE_EVENTS_FILE_PATH = "tide-events.json";

/** The types stored as GeoJSON Features, with the field that the Feature's geometry holds. */
export const GEOMETRY_FIELDS: Partial<Record<ContentType, string>> = {
  zones: "polygon",
  areas: "polygon",
  routes: "line",
};

/** Returns `records-centres` for `recordsCentres`. */
export function getTypeDirectory(type: ContentType): string {
  return type.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the path of an item's file, relative to the content directory. */
export function getItemFilePath(type: ContentType, id: string): string {
  if (type === "tideEvents") return TIDE_EVENTS_FILE_PATH;
  return `${getTypeDirectory(type)}/${id}.${type in GEOMETRY_FIELDS ? "geojson" : "json"}`;
}

/** Returns, by field, the paths of the Markdown files that accompany an item's file. */
export function getMarkdownFilePaths(type: ContentType, id: string): Record<string, string> {
  return type === "codes" ? { bodyEn: `codes/${id}.en.md`, bodyCy: `codes/${id}.cy.md` } : {};
}
