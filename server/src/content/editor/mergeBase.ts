// A content directory records a hash of each item as it was on a server at the directory's last
// pull or publish. Like a merge base in Git, it shows which side of a difference has changed.
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { join } from "node:path";

import { isContentEmpty } from "@glannau/core/content/collections";
import { type Content, CONTENT_TYPES } from "@glannau/core/content/content";
import { z } from "zod";

import { type ContentChange, diffContent } from "../diffContent";
import { readJsonFile, writeTextFile } from "../directory/textFiles";
import type { ServerContent } from "./editorClient";
import { formatItemKey } from "./listItems";

const FORMAT_VERSION = 1;

const mergeBaseSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  updatedAt: z.iso.datetime(),
  hashes: z.record(z.string(), z.string()),
});

type ItemHashes = Record<string, string>;

/** The change that would make the local item equal to the server's, and which sides caused it. */
export interface Difference extends ContentChange {
  isChangedLocally: boolean;
  isChangedOnServer: boolean;
}

/** The time of its first publish identifies a database, whatever the server's address. */
function getMergeBasePath(directory: string, { publicationTimes }: ServerContent): string {
  return join(directory, ".published", `${Date.parse(publicationTimes[0])}.json`);
}

function hashItems(content: Content): ItemHashes {
  return Object.fromEntries(
    CONTENT_TYPES.flatMap((type) =>
      content[type].map((item) => [
        formatItemKey({ type, id: item.id }),
        createHash("sha256").update(JSON.stringify(item)).digest("base64url"),
      ]),
    ),
  );
}

async function readMergeBase(
  directory: string,
  server: ServerContent,
): Promise<ItemHashes | undefined> {
  const filePath = getMergeBasePath(directory, server);
  if (!existsSync(filePath)) return undefined;
  try {
    const { updatedAt, hashes } = mergeBaseSchema.parse(await readJsonFile(filePath));
    // If a restore has lost that publish, the directory may hold the only copy of its changes.
    return server.publicationTimes.includes(updatedAt) ? hashes : undefined;
  } catch (error) {
    throw new Error(`${filePath} is unreadable. Delete it, then run pull.`, { cause: error });
  }
}

export function writeMergeBase(directory: string, server: ServerContent): Promise<void> {
  const { updatedAt, content } = server;
  return writeTextFile(
    getMergeBasePath(directory, server),
    JSON.stringify({ version: FORMAT_VERSION, updatedAt, hashes: hashItems(content) }),
  );
}

/**
 * Compares `local`, the content of `directory`, with `server`. Without a merge base, both sides
 * count as changed.
 */
export async function compareWithServer(
  directory: string,
  local: Content,
  server: ServerContent,
): Promise<{ differences: Difference[]; hasMergeBase: boolean }> {
  const baseHashes: ItemHashes | undefined =
    isContentEmpty(server.content) || isContentEmpty(local)
      ? {}
      : await readMergeBase(directory, server);
  const localHashes = hashItems(local);
  const serverHashes = hashItems(server.content);

  const differences = diffContent(local, server.content).map((change) => {
    const key = formatItemKey(change);
    return {
      ...change,
      isChangedLocally: !baseHashes || baseHashes[key] !== localHashes[key],
      isChangedOnServer: !baseHashes || baseHashes[key] !== serverHashes[key],
    };
  });
  return { differences, hasMergeBase: baseHashes !== undefined };
}
