import type { Notice } from "@glannau/core/content/notice";
import { and, desc, eq, gt, isNull, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import type { NoticeRequest } from "./noticeRequest";
import { notices } from "./tables";

function toNotice({ withdrawnAt, ...row }: typeof notices.$inferSelect): Notice {
  return {
    ...row,
    zoneId: row.zoneId ?? undefined,
    publishedAt: row.publishedAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

export async function storeNotice(
  database: Database,
  request: NoticeRequest,
  now: Date,
): Promise<Notice> {
  const [row] = await database
    .insert(notices)
    .values({ ...request, publishedAt: now, expiresAt: new Date(request.expiresAt) })
    .returning();
  return toNotice(row);
}

/** Returns the notices that are neither expired at `now` nor withdrawn, newest first. */
export async function listCurrentNotices(database: Database, now: Date): Promise<Notice[]> {
  const rows = await database
    .select()
    .from(notices)
    .where(and(gt(notices.expiresAt, now), isNull(notices.withdrawnAt)))
    .orderBy(desc(notices.publishedAt), notices.id);
  return rows.map(toNotice);
}

/** Returns undefined if no notice has `noticeId`. Withdrawing a notice again changes nothing. */
export async function withdrawNotice(
  database: Database,
  noticeId: string,
  now: Date,
): Promise<Notice | undefined> {
  const rows = await database
    .update(notices)
    .set({ withdrawnAt: sql`coalesce(${notices.withdrawnAt}, ${now})` })
    .where(eq(notices.id, noticeId))
    .returning();
  return rows.map(toNotice).at(0);
}
