import type { AnyContentItem } from "@glannau/core/content/collections";
import type { ContentType } from "@glannau/core/content/content";
import { getItemMediaPaths } from "@glannau/core/content/media";

import { isJsonObject, type JsonObject, type JsonPath } from "../json";
import type { FieldIssue } from "./issues";

/** A field refers to a type by the end of its name: `watchAreaIds` holds ids of `areas`. */
const REFERENCE_FIELDS: [RegExp, ContentType][] = [
  [/speciesIds?$|^big5$/i, "species"],
  [/zoneIds?$/i, "zones"],
  [/codeIds?$/i, "codes"],
  [/siteIds?$/i, "sites"],
  [/areaIds?$/i, "areas"],
  [/recordsCentreIds?$/i, "recordsCentres"],
  [/localityIds?$/i, "localities"],
  [/portIds?$/i, "tidePorts"],
  [/regionIds?$/i, "safariRegions"],
  [/routeIds?$/i, "routes"],
  [/sceneIds?$/i, "scenes"],
];

/** The bilingual fields that must have text in at least one language. */
const REQUIRED_TEXT_FIELDS = ["name", "title", "label", "rule"];

export type IdsByType = Record<ContentType, Set<string>>;

/** Finds the fields of `input` that a schema dropped from `parsed`, which are usually misspelt. */
export function findUnknownFields(
  input: unknown,
  parsed: unknown,
  path: JsonPath = [],
): FieldIssue[] {
  if (Array.isArray(input) && Array.isArray(parsed)) {
    return input.flatMap((element, index) =>
      findUnknownFields(element, parsed[index], [...path, index]),
    );
  }
  if (!isJsonObject(input) || !isJsonObject(parsed)) return [];
  return Object.keys(input).flatMap((field) =>
    Object.hasOwn(parsed, field)
      ? findUnknownFields(input[field], parsed[field], [...path, field])
      : { path: [...path, field], message: "Unknown field" },
  );
}

export function findDanglingIds(object: JsonObject, idsByType: IdsByType): FieldIssue[] {
  return Object.entries(object).flatMap(([field, value]) => {
    const type = REFERENCE_FIELDS.find(([pattern]) => pattern.test(field))?.[1];
    if (type === undefined) return [];
    return [value]
      .flat()
      .filter((id) => typeof id === "string" && !idsByType[type].has(id))
      .map((id) => ({ path: [field], message: `No item in ${type} has the id "${id}"` }));
  });
}

function isBlank(text: unknown): boolean {
  return typeof text !== "string" || text.trim() === "";
}

export function findMissingTranslations(object: JsonObject): FieldIssue[] {
  return Object.keys(object).flatMap((welshField): FieldIssue[] => {
    if (!welshField.endsWith("Cy")) return [];
    const stem = welshField.slice(0, -"Cy".length);
    const englishField = `${stem}En` in object ? `${stem}En` : stem;
    const blankFields = [englishField, welshField].filter((field) => isBlank(object[field]));

    if (blankFields.length === 1) {
      return [{ path: blankFields, message: "Missing translation", isWarning: true }];
    }
    if (blankFields.length === 2 && REQUIRED_TEXT_FIELDS.includes(stem)) {
      return [{ path: [englishField], message: `Expected ${englishField}, ${welshField} or both` }];
    }
    return [];
  });
}

export function findMissingCredits(item: AnyContentItem): FieldIssue[] {
  if (!("imageCredits" in item)) return [];
  return getItemMediaPaths(item)
    .filter((mediaPath) => !(mediaPath in item.imageCredits))
    .map((mediaPath) => ({
      path: ["imageCredits"],
      message: `Expected a credit and licence for ${mediaPath}`,
    }));
}
