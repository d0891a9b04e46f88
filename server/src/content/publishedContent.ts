import { setImmediate } from "node:timers/promises";

import { buildContent, sortById } from "@glannau/core/content/collections";
import type { Content } from "@glannau/core/content/content";
import type { MediaFile } from "@glannau/core/content/media";

import { type Database, runTransaction, type Transaction } from "../database/database";
import { listMediaFiles } from "../media/mediaQueries";
import { contentItems, type ContentRow, publications } from "./tables";

/** The `updatedAt` of a server on which nothing has been published. */
const INITIAL_UPDATED_AT = new Date(0).toISOString();

export interface PublishedState {
  /** The time of the latest publish. */
  updatedAt: string;
  /** The time of every publish, ascending. */
  publicationTimes: string[];
  /** Includes tombstones. */
  rows: ContentRow[];
  content: Content;
  mediaFiles: MediaFile[];
}

const stateCache = new WeakMap<Database, { updatedAtMs: number; state: Promise<PublishedState> }>();
const scheduledReads = new WeakMap<Database, Promise<number>>();

/** `transaction` must hold the publish lock or be repeatable-read, so that its queries agree. */
export async function readPublishedState(transaction: Transaction): Promise<PublishedState> {
  const publicationRows = await transaction
    .select()
    .from(publications)
    .orderBy(publications.publishedAt);
  const publicationTimes = publicationRows.map(({ publishedAt }) => publishedAt.toISOString());
  const rows = await transaction.select().from(contentItems);
  return {
    updatedAt: publicationTimes.at(-1) ?? INITIAL_UPDATED_AT,
    publicationTimes,
    rows,
    content: buildContent((type) =>
      sortById(rows.filter((row) => row.type === type && !row.isDeleted).map((row) => row.data)),
    ),
    mediaFiles: await listMediaFiles(transaction),
  };
}

/** Runs on every sync, so it is a prepared statement that bypasses the query builder. */
async function readUpdatedAtMs(database: Database): Promise<number> {
  const { rows } = await database.$client.query<{ max: Date | null }>({
    name: "latest_publication",
    text: "select max(published_at) from publications",
  });
  return rows[0].max?.getTime() ?? 0;
}

/**
 * Calls in one turn of the event loop share a query. It starts after them all, so none reads a
 * stale value.
 */
function scheduleUpdatedAtRead(database: Database): Promise<number> {
  const scheduledRead =
    scheduledReads.get(database) ??
    setImmediate().then(() => {
      scheduledReads.delete(database);
      return readUpdatedAtMs(database);
    });
  scheduledReads.set(database, scheduledRead);
  return scheduledRead;
}

/** Returns the same object until a publish on any instance, at the cost of one indexed query. */
export async function getPublishedState(database: Database): Promise<PublishedState> {
  const updatedAtMs = await scheduleUpdatedAtRead(database);
  const cached = stateCache.get(database);
  if (cached?.updatedAtMs === updatedAtMs) return cached.state;

  const state = runTransaction(database, readPublishedState, { isolationLevel: "repeatable read" });
  stateCache.set(database, { updatedAtMs, state });
  try {
    return await state;
  } catch (error) {
    stateCache.delete(database);
    throw error;
  }
}

/** Returns the same arrays until the next publish, so indexes may be cached per array. */
export async function getPublishedContent(database: Database): Promise<Content> {
  return (await getPublishedState(database)).content;
}
