import { CHANGE_KINDS, type ContentChange } from "../../content/diffContent";
import { formatItemKey } from "../../content/editor/mergeBase";

/** A year of one port has about 1,400 tide events. */
const MAX_LISTED_TIDE_EVENT_COUNT = 8;
const KIND_COLUMN_WIDTH = 8;

type ChangeSummary = Omit<ContentChange, "item">;

function listItems(changes: ChangeSummary[]): string[] {
  const tideChanges = changes.filter(({ type }) => type === "tideEvents");
  if (tideChanges.length <= MAX_LISTED_TIDE_EVENT_COUNT) return changes.map(formatItemKey);
  return [
    ...changes.filter(({ type }) => type !== "tideEvents").map(formatItemKey),
    `${tideChanges.length} tideEvents, from ${tideChanges[0].id} to ${tideChanges[tideChanges.length - 1].id}`,
  ];
}

/** Returns a line for each change, and then the totals. */
export function formatChanges(changes: ChangeSummary[]): string {
  const groups = CHANGE_KINDS.map((kind) => ({
    kind,
    members: changes.filter((change) => change.kind === kind),
  }));
  return [
    ...groups.flatMap(({ kind, members }) =>
      listItems(members).map((item) => kind.padEnd(KIND_COLUMN_WIDTH) + item),
    ),
    groups.map(({ kind, members }) => `${members.length} ${kind}`).join(", "),
  ].join("\n");
}
