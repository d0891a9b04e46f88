import { loadCachedContent } from "@/content/contentLifecycle";
import { loadMapLayers } from "@/map/mapLayersStore";
import { loadPreferences } from "@/preferences/preferencesStore";
import { loadReports } from "@/reports/reportLifecycle";
import { loadPlanningDate } from "@/zones/planningDate";

import { loadAlertingState } from "./alerting";

let hydration: Promise<void> | undefined;

async function loadStores(): Promise<void> {
  try {
    await Promise.all([
      loadPreferences(),
      loadCachedContent(),
      loadMapLayers(),
      loadPlanningDate(),
      loadReports(),
      loadAlertingState(),
    ]);
  } catch (error) {
    hydration = undefined;
    throw error;
  }
}

/** Loads every store once per process. After a rejection, the next call tries again. */
export function hydrateStores(): Promise<void> {
  hydration ??= loadStores();
  return hydration;
}
