import { type Content, CONTENT_TYPES, type ContentItem, type ContentType } from "./content";

export type AnyContentItem = ContentItem<ContentType>;

/** Builds content from `getItems`, which must return items of the type that it is given. */
export function buildContent(getItems: (type: ContentType) => AnyContentItem[]): Content {
  return Object.fromEntries(CONTENT_TYPES.map((type) => [type, getItems(type)])) as Content;
}

export function isContentEmpty(content: Content): boolean {
  return CONTENT_TYPES.every((type) => content[type].length === 0);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns `items` in the order that the snapshot, the server and the phone share. Ids are unique. */
export function sortById<Item extends { id: string }>(items: Iterable<Item>): Item[] {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Compares by JSON text, which is sufficient because a schema emits its fields in a fixed order. */
export function areItemsEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
