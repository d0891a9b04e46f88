import { DAY_MS } from "@glannau/core/time/durations";
import { and, eq, getTableColumns, gt, gte, lt, lte, sql } from "drizzle-orm";

import { type Database, runTransaction } from "../database/database";
import { acquireTransactionLock } from "../database/locks";
import { reports } from "../reports/tables";

/** A report waits this long for its declared photos before it enters the feed without them. */
const PHOTO_TIMEOUT_MS = 7 * DAY_MS;

const storedPhotoIds = sql<string[]>`array(
  select photo_id from report_photos where report_photos.server_id = reports.server_id
)`;

export type FeedRow = typeof reports.$inferSelect & { storedPhotoIds: string[] };

export interface FeedFilter {
  recordsCentreId: string;
  afterPosition: number;
  /** Inclusive; as returned by `assignFeedPositions`. */
  lastPosition: number;
  observedFrom?: Date;
  observedBefore?: Date;
}

/**
 * Gives a feed position to each of the centre's reports that is ready and has none. Returns a
 * position that is no lower than any assigned so far, and lower than any assigned later.
 *
 * A position taken on insert could commit after a higher one had been read, and so be skipped.
 * Assigned here, under a lock, positions commit in order.
 */
export function assignFeedPositions(
  database: Database,
  recordsCentreId: string,
  now: Date,
): Promise<number> {
  return runTransaction(database, async (transaction) => {
    await acquireTransactionLock(transaction, "reportFeed");
    // A restore rewinds the sequence below the centres' cursors, so raise it to the epoch microseconds.
    await transaction.execute(sql`
      select setval('feed_positions', greatest(
        nextval('feed_positions'), (extract(epoch from clock_timestamp()) * 1e6)::bigint
      ))`);
    await transaction.execute(sql`
      with ready as (
        select server_id from reports
        where records_centre_id = ${recordsCentreId} and feed_position is null
          and (photo_ids = '{}' or photo_ids <@ ${storedPhotoIds}
            or received_at <= ${new Date(now.getTime() - PHOTO_TIMEOUT_MS)})
        order by received_at
        for no key update skip locked
      ), numbered as (
        select server_id, nextval('feed_positions') as feed_position from ready
      )
      update reports set feed_position = numbered.feed_position
      from numbered where reports.server_id = numbered.server_id`);
    const { rows } = await transaction.execute(sql`select currval('feed_positions') as position`);
    return Number(rows[0].position);
  });
}

/** Returns up to `limit` rows that match `filter`, in feed order. */
export function readFeedRows(
  database: Database,
  filter: FeedFilter,
  limit: number,
): Promise<FeedRow[]> {
  return database
    .select({ ...getTableColumns(reports), storedPhotoIds })
    .from(reports)
    .where(
      and(
        eq(reports.recordsCentreId, filter.recordsCentreId),
        gt(reports.feedPosition, filter.afterPosition),
        lte(reports.feedPosition, filter.lastPosition),
        filter.observedFrom && gte(reports.observedAt, filter.observedFrom),
        filter.observedBefore && lt(reports.observedAt, filter.observedBefore),
      ),
    )
    .orderBy(reports.feedPosition)
    .limit(limit);
}

/** Returns the `serverId` of every report that a revision has moved away from `recordsCentreId`. */
export async function listTransferredIds(
  database: Database,
  recordsCentreId: string,
): Promise<string[]> {
  const rows = await database
    .select({ serverId: reports.serverId })
    .from(reports)
    // The first condition matches that of reports_transferred_index.
    .where(sql`former_centre_ids <> '{}' and ${recordsCentreId} = any(former_centre_ids)`)
    .orderBy(reports.serverId);
  return rows.map(({ serverId }) => serverId);
}
