import { mkdir } from "node:fs/promises";

import type { ContentChange } from "../diffContent";
import { writeChanges } from "../directory/writeChanges";
import { loadContentDirectory } from "../loadContentDirectory";
import { formatErrorList } from "../validation/issues";
import type { EditorClient } from "./editorClient";
import { listItems } from "./listItems";
import { compareWithServer, writeMergeBase } from "./mergeBase";

export const CONFLICT_SIDES = ["local", "server"] as const;

/** The options of the pull command. */
export interface PullOptions {
  /**
   * The version to keep of an item that both sides have changed. Without it, the pull is refused.
   */
  prefer?: (typeof CONFLICT_SIDES)[number];
}

/** Writes the server's changes to `directory`, and keeps its unpublished edits. */
export async function pullDirectory(
  client: EditorClient,
  directory: string,
  { prefer }: PullOptions,
): Promise<{ changes: ContentChange[]; unpublishedCount: number }> {
  const server = await client.getContent();
  if (server.publicationTimes.length === 0) {
    throw new Error("Nothing has been published on this server");
  }

  await mkdir(directory, { recursive: true });
  const local = await loadContentDirectory(directory);
  const { differences, hasMergeBase } = await compareWithServer(directory, local, server);
  const serverChanges = differences.filter((difference) => difference.isChangedOnServer);
  const conflicts = serverChanges.filter((difference) => difference.isChangedLocally);
  if (conflicts.length > 0 && prefer === undefined) {
    const heading = hasMergeBase
      ? "These items changed both here and on the server:"
      : "This copy was never pulled from this server, or the server was restored. It differs in:";
    throw new Error(
      `${formatErrorList(heading, listItems(conflicts))}\n` +
        "Nothing was written. Pass --prefer server or --prefer local, or pull to a new directory to compare.",
    );
  }

  const changes = serverChanges.filter((change) => !change.isChangedLocally || prefer === "server");
  await writeChanges(directory, local, changes);
  await writeMergeBase(directory, server);
  return { changes, unpublishedCount: differences.length - changes.length };
}
