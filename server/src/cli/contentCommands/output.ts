import { CHANGE_KINDS, type ContentChange } from "../../content/diffContent";
import { listItems } from "../../content/editor/listItems";

const KIND_COLUMN_WIDTH = 8;

export function printWarning(message: string): void {
  console.warn(`warning: ${message}`);
}

/** Prints a line for each change, and then the totals. */
export function printChanges(changes: Omit<ContentChange, "item">[]): void {
  const totals: string[] = [];
  for (const kind of CHANGE_KINDS) {
    const items = changes.filter((change) => change.kind === kind);
    for (const line of listItems(items)) console.log(kind.padEnd(KIND_COLUMN_WIDTH) + line);
    totals.push(`${items.length} ${kind}`);
  }
  console.log(totals.join(", "));
}

/** Reports `changes` that a command has written to `directory` but not published. */
export function printLocalChanges(directory: string, changes: ContentChange[]): void {
  printChanges(changes);
  if (changes.length > 0) console.log(`Saved in ${directory}. Run publish to send it to phones.`);
}
