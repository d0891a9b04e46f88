import {
  type AnyContentItem,
  areItemsEqual,
  buildContent,
  indexById,
  sortById,
} from "@glannau/core/content/collections";
import { type Content, CONTENT_TYPES, type ContentType } from "@glannau/core/content/content";

export const CHANGE_KINDS = ["added", "changed", "removed"] as const;

export interface ContentChange {
  kind: (typeof CHANGE_KINDS)[number];
  type: ContentType;
  id: string;
  /** The new item or, for a removal, the old one. */
  item: AnyContentItem;
}

/** Returns the changes that turn `previous` into `next`. */
export function diffContent(previous: Content, next: Content): ContentChange[] {
  const changes: ContentChange[] = [];
  for (const type of CONTENT_TYPES) {
    const previousItems = indexById<AnyContentItem>(previous[type]);
    const nextItems = indexById<AnyContentItem>(next[type]);
    for (const [id, item] of nextItems) {
      if (areItemsEqual(previousItems.get(id), item)) continue;
      changes.push({ kind: previousItems.has(id) ? "changed" : "added", type, id, item });
    }
    for (const [id, item] of previousItems) {
      if (!nextItems.has(id)) changes.push({ kind: "removed", type, id, item });
    }
  }
  return changes;
}

export function applyChanges(content: Content, changes: ContentChange[]): Content {
  return buildContent((type) => {
    const items = indexById<AnyContentItem>(content[type]);
    for (const change of changes) {
      if (change.type !== type) continue;
      if (change.kind === "removed") items.delete(change.id);
      else items.set(change.id, change.item);
    }
    return sortById(items.values());
  });
}
