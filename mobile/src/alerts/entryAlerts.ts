import type { Zone } from "@glannau/core/content/zone";

import { logFailure } from "@/logging/logFailure";
import { getPreferences, updatePreferences } from "@/preferences/preferencesStore";
import type { Fix } from "@/services/location";

import { getAlertContext } from "./alertContext";
import { recordAlerts } from "./alertRules";
import { decideEntryAlerts, markZonesAnnounced } from "./visits";
import { getVisits, updateVisits } from "./visitStore";
import { notifyZones } from "./zoneNotification";

/**
 * Raises the entry alert that `fix` calls for, and returns the zones that it announced, or undefined
 * if `fix` was rejected. Calls must not overlap.
 */
export async function raiseEntryAlerts(fix: Fix): Promise<Zone[] | undefined> {
  const context = getAlertContext();
  const { lastAlert } = getPreferences();
  const decision = decideEntryAlerts(getVisits(), fix, lastAlert, context);
  if (decision === undefined) return undefined;

  const announcedZones = await notifyZones(decision.dueZones, "inside");
  const writes = [updateVisits(markZonesAnnounced(decision.visits, announcedZones))];
  if (announcedZones.length > 0) {
    writes.push(
      updatePreferences({ lastAlert: recordAlerts(lastAlert, announcedZones, context.now) }),
    );
  }
  // With storage full the state still holds in memory, so alerts and trip warnings continue.
  await Promise.all(writes).catch((error: unknown) => logFailure("store the zone visits", error));
  return announcedZones;
}
