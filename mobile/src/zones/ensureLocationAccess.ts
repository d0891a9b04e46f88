import { i18n } from "@/i18n/i18n";
import {
  getLocationPermission,
  isLocationAvailable,
  requestLocationAccess,
} from "@/location/locationStore";
import { getServices } from "@/services/services";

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

  const { dialogs, location } = getServices();
  const isConfirmed = await dialogs.requestConfirmation({
    title: i18n.t("zones.locationOff.title"),
    message: i18n.t("zones.locationOff.message"),
    confirmLabel: i18n.t("common.openSettings"),
    cancelLabel: i18n.t("common.cancel"),
  });
  if (isConfirmed)
    await (permission.areServicesOn
      ? dialogs.openSystemSettings()
      : location.openServicesSettings());
  return false;
}
