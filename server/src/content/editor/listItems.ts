import type { ContentChange } from "../diffContent";

/** A year of one port has about 1,400 tide events, which would hide the other items. */
const MAX_LISTED_TIDE_EVENT_COUNT = 8;

type ItemKey = Pick<ContentChange, "type" | "id">;

export function formatItemKey({ type, id }: ItemKey): string {
  return `${type}/${id}`;
}

/** Returns a line for each of `items`, except that numerous tide events share one. */
export function listItems(items: ItemKey[]): string[] {
  const tideEvents = items.filter(({ type }) => type === "tideEvents");
  if (tideEvents.length <= MAX_LISTED_TIDE_EVENT_COUNT) return items.map(formatItemKey);
  return [
    ...items.filter(({ type }) => type !== "tideEvents").map(formatItemKey),
    `${tideEvents.length} tideEvents, from ${tideEvents[0].id} to ${tideEvents[tideEvents.length - 1].id}`,
  ];
}
