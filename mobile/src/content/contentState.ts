import type { Content } from "@glannau/core/content/content";
import { z } from "zod";

export const syncRecordSchema = z.object({
  /** The server's `updatedAt`, which the next sync sends as `since`. */
  updatedAt: z.iso.datetime(),
  /** The time of the sync, by the phone's clock. */
  checkedAt: z.iso.datetime(),
  /** The release of the app that made the sync. */
  releaseId: z.string(),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export interface ContentState {
  content: Content;
  /** The size in bytes of each image that `content` shows, by media path. */
  mediaSizes: Partial<Record<string, number>>;
  /** Absent until the content has been compared with the server's. */
  lastSync?: SyncRecord;
}
