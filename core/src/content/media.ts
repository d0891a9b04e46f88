import { z } from "zod";

import type { AnyContentItem } from "./collections";
import { type Content, CONTENT_TYPES } from "./content";
import { mediaPathSchema } from "./fields";

const MEDIA_PATH_PREFIX = "/media/";

/** The server re-encodes every upload to this type. */
export const MEDIA_CONTENT_TYPE = "image/jpeg";

export const mediaFileSchema = z.object({ path: mediaPathSchema, byteCount: z.int().positive() });

/** An editor's image on the server. */
export type MediaFile = z.infer<typeof mediaFileSchema>;

export function toMediaPath(key: string): string {
  return MEDIA_PATH_PREFIX + key;
}

export function toMediaKey(mediaPath: string): string {
  return mediaPath.slice(MEDIA_PATH_PREFIX.length);
}

function isMediaPath(value: unknown): value is string {
  return typeof value === "string" && value.startsWith(MEDIA_PATH_PREFIX);
}

/** Returns the media paths of the photos and panoramas that `item` shows. */
export function getItemMediaPaths(item: AnyContentItem): string[] {
  return "imageCredits" in item ? Object.values<unknown>(item).flat().filter(isMediaPath) : [];
}

export function getMediaPaths(content: Content): Set<string> {
  return new Set(CONTENT_TYPES.flatMap((type) => content[type].flatMap(getItemMediaPaths)));
}
