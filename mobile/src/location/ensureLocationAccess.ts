import { i18n } from "@/i18n/i18n";

import { getLocationPermission, isLocationAvailable, requestLocationAccess } from "./locationStore";
import { offerSystemSettings } from "./offerSystemSettings";

/**
 * Returns true if fixes are available, after asking for "While using" if necessary. Otherwise it
 * offers the system settings, unless the user has refused the system dialog during this call.
 */
export async function ensureLocationAccess(): Promise<boolean> {
  if (isLocationAvailable(getLocationPermission())) return true;

  const wasUndetermined = getLocationPermission().access === "undetermined";
  const permission = await requestLocationAccess("whileUsing");
  if (isLocationAvailable(permission)) return true;
  if (wasUndetermined && permission.areServicesOn) return false;

  await offerSystemSettings({
    title: i18n.t("alerts.locationOff.title"),
    message: i18n.t("alerts.locationOff.message"),
    target: permission.areServicesOn ? "app" : "locationServices",
  });
  return false;
}
