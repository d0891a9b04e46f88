import { sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { reports } from "./tables";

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
