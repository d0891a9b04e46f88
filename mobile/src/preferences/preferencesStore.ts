import { LANGUAGES } from "@glannau/core/content/localizedText";
import { ZONE_TYPES } from "@glannau/core/content/zone";
import { type Snapshot, useSnapshot } from "valtio";
import { subscribeKey } from "valtio/utils";
import { z } from "zod";

import { setLanguage } from "@/i18n/i18n";
import { createPersistentStore } from "@/storage/persistentStore";

const preferencesSchema = z.object({
  language: z.enum(LANGUAGES).default("en"),
  hasCompletedOnboarding: z.boolean().default(false),
  alertsEnabled: z.boolean().default(true),
  mutedZoneTypes: z.array(z.enum(ZONE_TYPES)).default([]),
  /** The time of the last entry alert, by zone id. */
  lastAlert: z.record(z.string(), z.iso.datetime()).default({}),
  contactName: z.string().default(""),
  contactEmail: z.string().default(""),
  /** The Area chosen on the Invasives screen, or null for the nearest one. */
  chosenAreaId: z.string().nullable().default(null),
  /** `automatic` is the platform's map when online and the bundled basemap when offline. */
  baseMap: z.enum(["automatic", "bundled"]).default("automatic"),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const store = createPersistentStore("preferences", preferencesSchema);

// Notified synchronously, so that a headless task translates correctly straight after loading.
subscribeKey(store.state, "language", setLanguage, true);

export const loadPreferences = store.load;
export const updatePreferences = store.update;
export const resetPreferences = store.reset;

export function getPreferences(): Readonly<Preferences> {
  return store.state;
}

export function usePreferences(): Snapshot<Preferences> {
  return useSnapshot(store.state);
}
