import { requestNotificationAccess } from "@/alerts/notificationAccess";
import { requestLocationAccess } from "@/location/locationStore";
import { updatePreferences } from "@/preferences/preferencesStore";
import type { LocationAccessLevel } from "@/services/location";

export type LocationChoice = LocationAccessLevel | "notNow";

async function requestPermissions(level: LocationAccessLevel): Promise<void> {
  const { access } = await requestLocationAccess(level);
  if (access !== "denied") await requestNotificationAccess();
}

/** Requests the permissions that `choice` needs, then ends the first run whatever the outcome. */
export async function completeOnboarding(choice: LocationChoice): Promise<void> {
  try {
    if (choice !== "notNow") await requestPermissions(choice);
  } finally {
    await updatePreferences({ hasCompletedOnboarding: true });
  }
}
