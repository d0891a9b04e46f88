import {
  type AnyContentItem,
  areItemsEqual,
  buildContent,
  indexById,
  isContentEmpty,
  sortById,
} from "@glannau/core/content/collections";
import { CONTENT_TYPES, contentSchemas, type ContentType } from "@glannau/core/content/content";
import { getMediaPaths, mediaFileSchema } from "@glannau/core/content/media";
import { z } from "zod";

import type { ContentState } from "./contentState";

interface ReceivedItem {
  id: string;
  updatedAt?: unknown;
}

function isReceivedItem(value: unknown): value is ReceivedItem {
  return (
    typeof value === "object" && value !== null && "id" in value && typeof value.id === "string"
  );
}

const receivedItemsSchema = z.custom<ReceivedItem[]>(
  (value) => Array.isArray(value) && value.every(isReceivedItem),
);
const receivedContentShape = Object.fromEntries(
  CONTENT_TYPES.map((type) => [type, receivedItemsSchema]),
) as Record<ContentType, typeof receivedItemsSchema>;

/**
 * Checks only the envelope of `GET /content`, so that one item of a newer shape does not fail the
 * rest.
 */
export const contentResponseSchema = z.object({
  ...receivedContentShape,
  updatedAt: z.iso.datetime(),
  deleted: z.array(z.object({ type: z.string(), id: z.string() })),
  media: z.array(mediaFileSchema).default([]),
  isSinceUnknown: z.boolean().optional(),
});

export type ContentResponse = z.infer<typeof contentResponseSchema>;

/**
 * Returns `receivedItems`, parsed. One that this release cannot parse keeps its current version, if
 * any.
 */
function parseItems(
  type: ContentType,
  receivedItems: ReceivedItem[],
  currentItems: AnyContentItem[],
): AnyContentItem[] {
  if (receivedItems.length === 0) return [];

  const currentById = indexById(currentItems);
  return receivedItems.flatMap(({ updatedAt, ...data }) => {
    const currentItem = currentById.get(data.id);
    // Most of a full response equals the snapshot, and without a JIT comparing is faster than parsing.
    if (currentItem && areItemsEqual(currentItem, data)) return currentItem;
    return contentSchemas[type].safeParse(data).data ?? currentItem ?? [];
  });
}

function mergeItems(
  currentItems: AnyContentItem[],
  changedItems: AnyContentItem[],
  deletedIds: string[],
): AnyContentItem[] {
  if (changedItems.length === 0 && deletedIds.length === 0) return currentItems;

  const itemsById = indexById([...currentItems, ...changedItems]);
  for (const id of deletedIds) itemsById.delete(id);
  return sortById(itemsById.values());
}

function areListsEqual(first: AnyContentItem[], second: AnyContentItem[]): boolean {
  return (
    first === second ||
    (first.length === second.length &&
      first.every((item, index) => areItemsEqual(item, second[index])))
  );
}

/**
 * Returns `current` with `response` applied. A type that has not changed keeps its array, because
 * indexes are cached per array. `isComplete` means that the request had no `since`; if such a
 * response has no usable item, the result is undefined.
 */
export function applyContentResponse(
  current: ContentState,
  response: ContentResponse,
  isComplete: boolean,
): ContentState | undefined {
  const received = buildContent((type) => parseItems(type, response[type], current.content[type]));
  if (isComplete && isContentEmpty(received)) return undefined;

  const content = buildContent((type) => {
    const currentItems = current.content[type];
    const deletedIds = response.deleted.filter((entry) => entry.type === type).map(({ id }) => id);
    const items = mergeItems(isComplete ? [] : currentItems, received[type], deletedIds);
    const isTypeUnreadable = items.length === 0 && response[type].length > 0;
    return isTypeUnreadable || areListsEqual(items, currentItems) ? currentItems : items;
  });

  const knownSizes = { ...current.mediaSizes };
  for (const { path, byteCount } of response.media) knownSizes[path] = byteCount;
  const isChanged = CONTENT_TYPES.some((type) => content[type] !== current.content[type]);
  return {
    content: isChanged ? content : current.content,
    mediaSizes: Object.fromEntries(
      [...getMediaPaths(content)].map((path) => [path, knownSizes[path]]),
    ),
  };
}
