import type { ContentChange } from "../../content/diffContent";
import { formatChanges } from "./formatChanges";

export function printWarning(message: string): void {
  console.warn(`warning: ${message}`);
}

/** Reports `changes` that a command has written to `directory` but not published. */
export function printLocalChanges(directory: string, changes: ContentChange[]): void {
  console.log(formatChanges(changes));
  if (changes.length > 0) console.log(`Saved in ${directory}. Run publish to send it to phones.`);
}
