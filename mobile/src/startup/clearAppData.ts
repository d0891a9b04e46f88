import { router } from "expo-router";

import { clearCachedContent } from "@/content/contentLifecycle";
import { resetMapLayers } from "@/map/mapLayersStore";
import { resetPreferences } from "@/preferences/preferencesStore";
import { deleteAllReports } from "@/reports/reportStore";
import { resetPlanningDate } from "@/zones/planningDate";

import { clearAlertingState } from "./alerting";

/** Removes everything that the user has stored on this phone, and returns to the first run. */
export async function clearAppData(): Promise<void> {
  await Promise.all([
    clearAlertingState(),
    deleteAllReports(),
    clearCachedContent(),
    resetMapLayers(),
    resetPlanningDate(),
  ]);
  router.navigate("/");
  // Last, because it replaces the screens with the first run.
  await resetPreferences();
}
