import { parse } from "node:path";

import { type AnyContentItem, buildContent, sortById } from "@glannau/core/content/collections";
import {
  type Content,
  CONTENT_TYPES,
  contentSchemas,
  type ContentType,
} from "@glannau/core/content/content";

import { getItemFilePath } from "../directory/layout";
import { isJsonObject, visitObjects } from "../json";
import {
  findDanglingIds,
  findMissingCredits,
  findMissingTranslations,
  findUnknownFields,
  type IdsByType,
} from "./fieldChecks";
import { findGeometryIssues } from "./geometryChecks";
import type { ContentIssue, FieldIssue } from "./issues";

export type UnvalidatedContent = Record<ContentType, unknown[]>;

/** The unvalidated `data` of one item, or the `readError` of a file that gave none. */
export interface ContentEntry {
  type: ContentType;
  filePath: string;
  data?: unknown;
  readError?: string;
}

function getItemId(data: unknown): string | undefined {
  return isJsonObject(data) && typeof data.id === "string" ? data.id : undefined;
}

/** Gives each item the path that its file would have. */
export function toEntries(content: UnvalidatedContent): ContentEntry[] {
  return CONTENT_TYPES.flatMap((type) =>
    content[type].map((data, index) => ({
      type,
      filePath: getItemFilePath(type, getItemId(data) ?? `[${index}]`),
      data,
    })),
  );
}

/** Includes the ids of invalid entries, so that one fault is not also reported as dangling ids. */
function collectIds(entries: ContentEntry[]): { idsByType: IdsByType; issues: ContentIssue[] } {
  const idsByType = Object.fromEntries(CONTENT_TYPES.map((type) => [type, new Set()])) as IdsByType;
  const filePathsByItem = new Map<string, string>();
  const issues: ContentIssue[] = [];

  for (const { type, filePath, data } of entries) {
    const itemId = getItemId(data);
    idsByType[type].add(itemId ?? parse(filePath).name);
    if (itemId === undefined) continue;

    const location = { filePath, itemId, path: ["id"] };
    const otherFilePath = filePathsByItem.get(`${type}/${itemId}`);
    filePathsByItem.set(`${type}/${itemId}`, filePath);
    if (otherFilePath !== undefined) {
      issues.push({ ...location, message: `Duplicate id, also in ${otherFilePath}` });
    } else if (filePath !== getItemFilePath(type, itemId)) {
      issues.push({ ...location, message: "The id differs from the file name" });
    }
  }
  return { idsByType, issues };
}

function checkItem(item: AnyContentItem, idsByType: IdsByType): FieldIssue[] {
  const issues = findMissingCredits(item);
  visitObjects(item, (object, path) => {
    const objectIssues = [
      ...findDanglingIds(object, idsByType),
      ...findMissingTranslations(object),
      ...findGeometryIssues(object),
    ];
    issues.push(...objectIssues.map((issue) => ({ ...issue, path: [...path, ...issue.path] })));
  });
  return issues;
}

function validateEntry(
  { type, data, readError }: ContentEntry,
  idsByType: IdsByType,
): { item?: AnyContentItem; issues: FieldIssue[] } {
  if (readError !== undefined) return { issues: [{ path: [], message: readError }] };

  const result = contentSchemas[type].safeParse(data);
  if (!result.success) {
    return { issues: result.error.issues.map(({ path, message }) => ({ path, message })) };
  }
  return {
    item: result.data,
    issues: [...findUnknownFields(data, result.data), ...checkItem(result.data, idsByType)],
  };
}

/** Checks every entry. `content` is complete only if all of `issues` are warnings. */
export function validateContent(entries: ContentEntry[]): {
  content: Content;
  issues: ContentIssue[];
} {
  const { idsByType, issues } = collectIds(entries);
  const items: Record<ContentType, AnyContentItem[]> = buildContent(() => []);

  for (const entry of entries) {
    const result = validateEntry(entry, idsByType);
    if (result.item) items[entry.type].push(result.item);
    for (const issue of result.issues) {
      issues.push({ ...issue, filePath: entry.filePath, itemId: getItemId(entry.data) });
    }
  }
  return { content: buildContent((type) => sortById(items[type])), issues };
}
