import { rm } from "node:fs/promises";
import { join } from "node:path";

import type { Content } from "@glannau/core/content/content";
import type { TideEvent } from "@glannau/core/content/tide";

import { applyChanges, type ContentChange } from "../diffContent";
import type { JsonObject } from "../json";
import {
  GEOMETRY_FIELDS,
  getItemFilePath,
  getMarkdownFilePaths,
  TIDE_EVENTS_FILE_PATH,
} from "./layout";
import { writeTextFile } from "./textFiles";

/** Keeps the geometry on one line, so that the properties stay readable. */
function formatFeature(item: JsonObject, geometryField: string): string {
  const { [geometryField]: geometry, ...properties } = item;
  return `{
  "type": "Feature",
  "properties": ${JSON.stringify(properties, null, 2).replaceAll("\n", "\n  ")},
  "geometry": ${JSON.stringify(geometry)}
}
`;
}

/** Keeps each of `events` on one line. */
function formatTideEvents(events: TideEvent[]): string {
  return `[\n${events.map((event) => JSON.stringify(event)).join(",\n")}\n]\n`;
}

/** Returns the text of each of an item's files, by path. */
function formatItemFiles({ type, id, item }: ContentChange): Map<string, string> {
  const fields: JsonObject = { ...item };
  const files = new Map<string, string>();
  for (const [field, markdownPath] of Object.entries(getMarkdownFilePaths(type, id))) {
    files.set(markdownPath, String(fields[field]));
    delete fields[field];
  }
  const geometryField = GEOMETRY_FIELDS[type];
  return files.set(
    getItemFilePath(type, id),
    geometryField ? formatFeature(fields, geometryField) : `${JSON.stringify(fields, null, 2)}\n`,
  );
}

/**
 * Applies `changes` to `directory`, which holds `content`. The files of other items are untouched.
 */
export async function writeChanges(
  directory: string,
  content: Content,
  changes: ContentChange[],
): Promise<void> {
  for (const change of changes) {
    if (change.type === "tideEvents") continue;
    for (const [filePath, text] of formatItemFiles(change)) {
      if (change.kind === "removed") await rm(join(directory, filePath), { force: true });
      else await writeTextFile(join(directory, filePath), text);
    }
  }
  if (changes.some(({ type }) => type === "tideEvents")) {
    const { tideEvents } = applyChanges(content, changes);
    await writeTextFile(join(directory, TIDE_EVENTS_FILE_PATH), formatTideEvents(tideEvents));
  }
}
