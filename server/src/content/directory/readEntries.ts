import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join, parse } from "node:path";

import { CONTENT_TYPES, type ContentType } from "@glannau/core/content/content";

import { isJsonObject } from "../json";
import type { ContentEntry } from "../validation/validateContent";
import {
  GEOMETRY_FIELDS,
  getItemFilePath,
  getMarkdownFilePaths,
  getTypeDirectory,
  TIDE_EVENTS_FILE_PATH,
} from "./layout";
import { readJsonFile, readTextFile } from "./textFiles";

/** Other files, such as .DS_Store, Thumbs.db and the .qmd files of QGIS, are ignored. */
const ITEM_FILE_NAME = /^[^.].*\.(geo)?json$/i;

async function readItemData(
  directory: string,
  type: ContentType,
  filePath: string,
): Promise<unknown> {
  const id = parse(filePath).name;
  if (filePath !== getItemFilePath(type, id)) {
    throw new Error(`Expected this file to be named ${getItemFilePath(type, id)}`);
  }
  const json = await readJsonFile(join(directory, filePath));
  if (!isJsonObject(json)) throw new Error("Expected one JSON object");

  const geometryField = GEOMETRY_FIELDS[type];
  if (geometryField !== undefined) {
    if (json.type !== "Feature" || !isJsonObject(json.properties)) {
      throw new Error(
        "Expected one GeoJSON Feature with properties. For a QGIS layer, use import-zones.",
      );
    }
    return { ...json.properties, [geometryField]: json.geometry };
  }

  for (const [field, markdownPath] of Object.entries(getMarkdownFilePaths(type, id))) {
    if (existsSync(join(directory, markdownPath))) {
      json[field] = await readTextFile(join(directory, markdownPath)).catch((error: Error) => {
        throw new Error(`${markdownPath}: ${error.message}`, { cause: error });
      });
    }
  }
  return json;
}

async function readTideEventData(directory: string): Promise<unknown[]> {
  const json = await readJsonFile(join(directory, TIDE_EVENTS_FILE_PATH));
  if (!Array.isArray(json)) throw new Error("Expected an array of tide events");
  return json;
}

async function readFileEntries(
  directory: string,
  type: ContentType,
  filePath: string,
): Promise<ContentEntry[]> {
  try {
    const items =
      type === "tideEvents"
        ? await readTideEventData(directory)
        : [await readItemData(directory, type, filePath)];
    return items.map((data) => ({ type, filePath, data }));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return [{ type, filePath, readError: error.message }];
  }
}

async function listFilePaths(directory: string, type: ContentType): Promise<string[]> {
  const typePath = type === "tideEvents" ? TIDE_EVENTS_FILE_PATH : getTypeDirectory(type);
  if (!existsSync(join(directory, typePath))) return [];
  if (type === "tideEvents") return [typePath];

  const fileNames = await readdir(join(directory, typePath));
  return fileNames
    .filter((name) => ITEM_FILE_NAME.test(name))
    .map((name) => `${typePath}/${name}`)
    .sort();
}

/**
 * Returns an entry for each item in the content `directory`, and for each file that cannot be read.
 */
export async function readEntries(directory: string): Promise<ContentEntry[]> {
  if (!existsSync(directory)) throw new Error(`The directory ${directory} does not exist`);

  const entriesByFile: ContentEntry[][] = [];
  for (const type of CONTENT_TYPES) {
    for (const filePath of await listFilePaths(directory, type)) {
      entriesByFile.push(await readFileEntries(directory, type, filePath));
    }
  }
  return entriesByFile.flat();
}
