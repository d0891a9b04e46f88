import type { ReportRequest } from "@glannau/core/reports/report";
import { eq, lt, type SQL, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { deleteUndeclaredPhotos } from "./photoQueries";
import { reports } from "./tables";

/** The columns that each revision sets. */
const REVISION_COLUMNS = [
  "localId",
  "revision",
  "recordsCentreId",
  "type",
  "speciesId",
  "siteId",
  "observedAt",
  "lat",
  "lon",
  "accuracyM",
  "count",
  "condition",
  "notes",
  "photoIds",
  "contactName",
  "contactEmail",
  "receivedAt",
] as const;

type RevisionColumn = (typeof REVISION_COLUMNS)[number];

interface ReceivedReport extends ReportRequest {
  recordsCentreId: string;
  receivedAt: Date;
}

function keepErased(column: "contactName" | "contactEmail"): SQL {
  return sql`case when ${reports[column]} is not null then ${sql.placeholder(column)} end`;
}

/**
 * Returns a function that stores a report and returns its `serverId`. It is idempotent on
 * `localId`: the highest revision wins, and erased contact details stay erased. The statement is
 * prepared once, because building it costs more than running it.
 */
export function prepareSaveReport(database: Database): (report: ReceivedReport) => Promise<string> {
  const placeholders = Object.fromEntries(
    REVISION_COLUMNS.map((column) => [column, sql`${sql.placeholder(column)}`]),
  ) as Record<RevisionColumn, SQL>;
  const upsert = database
    .insert(reports)
    .values(placeholders)
    .onConflictDoUpdate({
      target: reports.localId,
      set: {
        ...placeholders,
        contactName: keepErased("contactName"),
        contactEmail: keepErased("contactEmail"),
        feedPosition: null,
      },
      setWhere: lt(reports.revision, placeholders.revision),
    })
    .returning({ serverId: reports.serverId })
    .prepare("upsert_report");

  return async (report) => {
    const values = Object.fromEntries(
      REVISION_COLUMNS.map((column) => [column, report[column] ?? null]),
    );
    const changedRows = await upsert.execute(values);
    const serverId = changedRows.at(0)?.serverId ?? (await getServerId(database, report.localId));
    if (report.revision > 1) await deleteUndeclaredPhotos(database, serverId);
    return serverId;
  };
}

async function getServerId(database: Database, localId: string): Promise<string> {
  const [{ serverId }] = await database
    .select({ serverId: reports.serverId })
    .from(reports)
    .where(eq(reports.localId, localId));
  return serverId;
}

/**
 * Erases the name and address from every report sent with `email`, in any letter case, and returns
 * their count. The reports enter the feed again, so that the centres' copies are overwritten.
 */
export async function eraseContactDetails(database: Database, email: string): Promise<number> {
  const { rowCount } = await database
    .update(reports)
    .set({ contactName: null, contactEmail: null, feedPosition: null })
    .where(sql`lower(${reports.contactEmail}) = lower(${email})`);
  return rowCount ?? 0;
}
