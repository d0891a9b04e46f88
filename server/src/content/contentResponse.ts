import { buildContent, sortById } from "@glannau/core/content/collections";
import { CONTENT_TYPES, contentSchemas } from "@glannau/core/content/content";
import { getMediaPaths, mediaFileSchema } from "@glannau/core/content/media";
import { z } from "zod";

import type { PublishedState } from "./publishedContent";

const updatedAtShape = { updatedAt: z.iso.datetime() };

/** Documents `GET /content`. Its items were validated when they were published. */
export const contentResponseSchema = z.object({
  ...updatedAtShape,
  ...Object.fromEntries(
    CONTENT_TYPES.map((type) => [
      type,
      z.array(z.object({ ...contentSchemas[type].shape, ...updatedAtShape })),
    ]),
  ),
  deleted: z.array(z.object({ type: z.enum(CONTENT_TYPES), id: z.string() })),
  media: z.array(mediaFileSchema).describe("The images that the items in this response show"),
  isSinceUnknown: z
    .literal(true)
    .optional()
    .describe("`since` is not the time of a publish, as after a restore. Sync again without it."),
});

/** Holds two bodies per state: that of a first sync and that of an up-to-date phone. */
const bodyCache = new WeakMap<PublishedState, Map<string | undefined, string>>();

function serializeChanges(state: PublishedState, since: string | undefined): string {
  const sinceMs = since === undefined ? -Infinity : Date.parse(since);
  const rows = state.rows.filter((row) => row.updatedAt.getTime() > sinceMs);
  const content = buildContent((type) =>
    sortById(rows.filter((row) => row.type === type && !row.isDeleted)).map((row) => ({
      ...row.data,
      updatedAt: row.updatedAt.toISOString(),
    })),
  );
  const tombstones = since === undefined ? [] : rows.filter((row) => row.isDeleted);
  const mediaPaths = getMediaPaths(content);
  const isSinceUnknown = since !== undefined && !state.publicationTimes.includes(since);
  return JSON.stringify({
    updatedAt: state.updatedAt,
    ...content,
    deleted: tombstones.map(({ type, id }) => ({ type, id })),
    media: state.mediaFiles.filter(({ path }) => mediaPaths.has(path)),
    ...(isSinceUnknown && { isSinceUnknown }),
  });
}

/** Returns the JSON of everything that changed after `since`, or of all content without it. */
export function getContentBody(state: PublishedState, since: string | undefined): string {
  if (since !== undefined && since !== state.updatedAt) return serializeChanges(state, since);

  const bodies = bodyCache.get(state) ?? new Map<string | undefined, string>();
  const body = bodies.get(since) ?? serializeChanges(state, since);
  bodyCache.set(state, bodies.set(since, body));
  return body;
}
