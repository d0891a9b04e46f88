import type { PublishResponse } from "../editorSchemas";
import { loadContentDirectory } from "../loadContentDirectory";
import { formatErrorList } from "../validation/issues";
import type { EditorClient } from "./editorClient";
import { listItems } from "./listItems";
import { compareWithServer, type Difference, writeMergeBase } from "./mergeBase";

/** The options of the publish command. */
export interface PublishOptions {
  dryRun?: boolean;
  confirmRemovals?: boolean;
  overwrite?: boolean;
  onWarning?: (message: string) => void;
}

function assertCopyIsCurrent(differences: Difference[], hasMergeBase: boolean): void {
  const outdatedItems = differences.filter((difference) => difference.isChangedOnServer);
  if (outdatedItems.length === 0) return;

  const heading = hasMergeBase
    ? "This copy is outdated. Publishing it would undo changes on the server to:"
    : "This copy may be outdated: it was never pulled from this server, or the server was restored. It differs in:";
  const pullAdvice = hasMergeBase
    ? "Run pull, which keeps your edits"
    : "Run pull --prefer server to replace your versions";
  throw new Error(
    `${formatErrorList(heading, listItems(outdatedItems))}\n` +
      `Nothing was published. ${pullAdvice}, or pass --overwrite to replace the server's versions.`,
  );
}

function assertNoRemovals(differences: Difference[]): void {
  const serverOnlyItems = differences.filter(({ kind }) => kind === "added");
  if (serverOnlyItems.length === 0) return;
  throw new Error(
    `${formatErrorList("Publishing would remove from every phone:", listItems(serverOnlyItems))}\n` +
      "Nothing was published. Pass --confirm-removals to remove these items.",
  );
}

/** Makes the server's content equal to that of `directory`, all or nothing. */
export async function publishDirectory(
  client: EditorClient,
  directory: string,
  options: PublishOptions,
): Promise<PublishResponse> {
  const content = await loadContentDirectory(directory, options.onWarning);
  const server = await client.getContent();
  const { differences, hasMergeBase } = await compareWithServer(directory, content, server);
  if (!options.overwrite) assertCopyIsCurrent(differences, hasMergeBase);
  if (!options.confirmRemovals && !options.dryRun) assertNoRemovals(differences);

  const response = await client.putContent({
    content,
    expectedUpdatedAt: server.updatedAt,
    canRemove: options.confirmRemovals,
    isDryRun: options.dryRun,
  });
  if (!options.dryRun) {
    const { updatedAt } = response;
    await writeMergeBase(directory, {
      content,
      updatedAt,
      publicationTimes: [...server.publicationTimes, updatedAt],
    });
  }
  return response;
}
