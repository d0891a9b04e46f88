import type { ReportRequest } from "@glannau/core/reports/report";
import { findRecordsCentreId } from "@glannau/core/reports/routing";
import { eq } from "drizzle-orm";

import { getPublishedState, type PublishedState } from "../content/publishedContent";
import type { Database } from "../database/database";
import { HttpError } from "../http/httpError";
import { reports } from "./tables";

const UPSERT_STATEMENT = `
  insert into reports (
    local_id, revision, records_centre_id, type, species_id, site_id, observed_at, lat, lon,
    accuracy_m, count, condition, notes, photo_ids, contact_name, contact_email, received_at
  )
  select $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18
  where not exists (select from publications where published_at > $1)
  on conflict (local_id) do update set
    revision = excluded.revision, records_centre_id = excluded.records_centre_id,
    former_centre_ids = array_remove(
      reports.former_centre_ids || reports.records_centre_id, excluded.records_centre_id
    ),
    type = excluded.type, species_id = excluded.species_id, site_id = excluded.site_id,
    observed_at = excluded.observed_at, lat = excluded.lat, lon = excluded.lon,
    accuracy_m = excluded.accuracy_m, count = excluded.count, condition = excluded.condition,
    notes = excluded.notes, photo_ids = excluded.photo_ids, received_at = excluded.received_at,
    contact_name = case when reports.contact_name is not null then excluded.contact_name end,
    contact_email = case when reports.contact_email is not null then excluded.contact_email end,
    feed_position = null
  where reports.revision < excluded.revision
  returning server_id as "serverId"`;

interface UpsertOptions {
  recordsCentreId: string;
  receivedAt: Date;
  /** If given, nothing is written if content has been published after this time. */
  contentUpdatedAt?: string;
}

/** Returns the report's `serverId`, or undefined if nothing was written. */
async function upsertReport(
  database: Database,
  report: ReportRequest,
  { recordsCentreId, receivedAt, contentUpdatedAt }: UpsertOptions,
): Promise<string | undefined> {
  const { rows } = await database.$client.query<{ serverId: string }>({
    name: "upsert_report",
    text: UPSERT_STATEMENT,
    values: [
      contentUpdatedAt,
      report.localId,
      report.revision,
      recordsCentreId,
      report.type,
      report.speciesId,
      report.siteId,
      new Date(report.observedAt).toISOString(),
      report.lat,
      report.lon,
      report.accuracyM,
      report.count,
      report.condition,
      report.notes,
      report.photoIds,
      report.contactName,
      report.contactEmail,
      receivedAt.toISOString(),
    ],
  });
  return rows.at(0)?.serverId;
}

async function getServerId(database: Database, localId: string): Promise<string> {
  const [{ serverId }] = await database
    .select({ serverId: reports.serverId })
    .from(reports)
    .where(eq(reports.localId, localId));
  return serverId;
}

/**
 * Returns a function that routes a report, stores it and returns its `serverId`. It is idempotent
 * on `localId`: the highest revision wins, and erased contact details stay erased.
 */
export function createReportSaver(
  database: Database,
): (report: ReportRequest, receivedAt: Date) => Promise<string> {
  let cachedState: PublishedState | undefined;

  /** Takes one round trip, because the upsert itself checks that the cached Areas are current. */
  async function saveWithCachedAreas(
    report: ReportRequest,
    receivedAt: Date,
  ): Promise<string | undefined> {
    if (!cachedState) return undefined;

    const recordsCentreId = findRecordsCentreId(report, cachedState.content.areas);
    if (recordsCentreId === undefined) return undefined;
    return upsertReport(database, report, {
      recordsCentreId,
      receivedAt,
      contentUpdatedAt: cachedState.updatedAt,
    });
  }

  async function saveWithCurrentAreas(report: ReportRequest, receivedAt: Date): Promise<string> {
    cachedState = await getPublishedState(database);
    const recordsCentreId = findRecordsCentreId(report, cachedState.content.areas);
    if (recordsCentreId === undefined) {
      throw new HttpError(
        503,
        "unavailable",
        "The report cannot be routed until an editor publishes Areas",
      );
    }
    const serverId = await upsertReport(database, report, { recordsCentreId, receivedAt });
    return serverId ?? getServerId(database, report.localId);
  }

  return async (report, receivedAt) =>
    (await saveWithCachedAreas(report, receivedAt)) ?? saveWithCurrentAreas(report, receivedAt);
}
