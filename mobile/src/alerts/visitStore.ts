import { useSnapshot } from "valtio";
import { z } from "zod";

import type { Fix } from "@/services/location";
import { createPersistentStore } from "@/storage/persistentStore";

import type { VisitState } from "./visits";

export const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  timestampMs: z.number(),
  speedMps: z.number().optional(),
  courseDeg: z.number().optional(),
});

const store = createPersistentStore<VisitState>(
  "visits",
  z.object({
    recentFixes: z.array(fixSchema).default([]),
    announcedZoneIds: z.array(z.string()).default([]),
  }),
);

export const loadVisits = store.load;
export const updateVisits = store.update;
export const resetVisits = store.reset;

export function getVisits(): Readonly<VisitState> {
  return store.state;
}

export function useRecentFixes(): readonly Fix[] {
  return useSnapshot(store.state).recentFixes;
}
