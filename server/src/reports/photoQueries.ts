import { and, eq, notInArray, sql } from "drizzle-orm";
import { z } from "zod";

import { type Database, runTransaction, type Transaction } from "../database/database";
import { HttpError } from "../http/httpError";
import { reportPhotos, reports } from "./tables";

export interface EncodedPhoto {
  photoId: string;
  jpeg: Buffer;
}

interface CentrePhotoKey {
  recordsCentreId: string;
  serverId: string;
  photoId: string;
}

/**
 * Returns the report's `photoIds`, locking its row if called in a transaction. Throws a 404 error.
 */
export async function getDeclaredPhotoIds(
  database: Database | Transaction,
  serverId: string,
): Promise<string[]> {
  const rows = isServerId(serverId)
    ? await database
        .select({ photoIds: reports.photoIds })
        .from(reports)
        .where(eq(reports.serverId, serverId))
        .for("update")
    : [];
  if (rows.length === 0) {
    throw new HttpError(404, "notFound", `No report has the serverId ${serverId}`);
  }
  return rows[0].photoIds;
}

/**
 * Stores those of `photos` that are new, and if there are any, sends the report through the feed
 * again.
 */
export async function savePhotos(
  database: Database,
  serverId: string,
  photos: EncodedPhoto[],
): Promise<void> {
  if (photos.length === 0) return;

  await runTransaction(database, async (transaction) => {
    // A revision may have removed a photo while it was being encoded.
    const declaredPhotoIds = await getDeclaredPhotoIds(transaction, serverId);
    const rows = photos
      .filter(({ photoId }) => declaredPhotoIds.includes(photoId))
      .map((photo) => ({ serverId, ...photo }));
    if (rows.length === 0) return;

    const { rowCount } = await transaction.insert(reportPhotos).values(rows).onConflictDoNothing();
    if (rowCount === 0) return;
    await transaction
      .update(reports)
      .set({ feedPosition: null })
      .where(eq(reports.serverId, serverId));
  });
}

/** Deletes the photos that the report's current revision no longer declares. */
export async function deleteUndeclaredPhotos(database: Database, serverId: string): Promise<void> {
  const declaredPhotoIds = database
    .select({ photoId: sql`unnest(${reports.photoIds})` })
    .from(reports)
    .where(eq(reports.serverId, serverId));
  await database
    .delete(reportPhotos)
    .where(
      and(eq(reportPhotos.serverId, serverId), notInArray(reportPhotos.photoId, declaredPhotoIds)),
    );
}

/**
 * Returns a photo's JPEG, or undefined if it does not exist or its report belongs to another
 * centre.
 */
export async function findCentrePhoto(
  database: Database,
  { recordsCentreId, serverId, photoId }: CentrePhotoKey,
): Promise<Buffer | undefined> {
  if (!isServerId(serverId)) return undefined;

  const rows = await database
    .select({ jpeg: reportPhotos.jpeg })
    .from(reportPhotos)
    .innerJoin(reports, eq(reports.serverId, reportPhotos.serverId))
    .where(
      and(
        eq(reports.recordsCentreId, recordsCentreId),
        eq(reportPhotos.serverId, serverId),
        eq(reportPhotos.photoId, photoId),
      ),
    );
  return rows.at(0)?.jpeg;
}

/** PostgreSQL raises an error on comparing a uuid column with any other text. */
function isServerId(text: string): boolean {
  return z.regexes.guid.test(text);
}
