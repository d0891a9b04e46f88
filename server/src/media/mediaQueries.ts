import { createHash } from "node:crypto";

import { type MediaFile, toMediaPath } from "@glannau/core/content/media";
import { eq } from "drizzle-orm";

import type { Database, Transaction } from "../database/database";
import { mediaFiles } from "./tables";

/** Stores `jpeg` under its hash. Storing the same bytes again changes nothing. */
export async function storeMedia(database: Database, jpeg: Buffer): Promise<MediaFile> {
  const key = createHash("sha256").update(jpeg).digest("hex");
  const byteCount = jpeg.length;
  await database.insert(mediaFiles).values({ key, jpeg, byteCount }).onConflictDoNothing();
  return { path: toMediaPath(key), byteCount };
}

export async function findMediaJpeg(database: Database, key: string): Promise<Buffer | undefined> {
  const rows = await database
    .select({ jpeg: mediaFiles.jpeg })
    .from(mediaFiles)
    .where(eq(mediaFiles.key, key));
  return rows.at(0)?.jpeg;
}

export async function listMediaFiles(database: Database | Transaction): Promise<MediaFile[]> {
  const rows = await database
    .select({ key: mediaFiles.key, byteCount: mediaFiles.byteCount })
    .from(mediaFiles)
    .orderBy(mediaFiles.key);
  return rows.map(({ key, byteCount }) => ({ path: toMediaPath(key), byteCount }));
}
