import { proxy, ref, subscribe, useSnapshot } from "valtio";

import { i18n } from "@/i18n/i18n";
import type { Fix, LocationAccessLevel, LocationPermission } from "@/services/location";
import { getServices } from "@/services/services";
import type { Unsubscribe } from "@/services/subscription";

const permission = proxy<LocationPermission>({
  access: "undetermined",
  isPrecise: true,
  areServicesOn: true,
});
const position = proxy<{ latestFix: Fix | undefined }>({ latestFix: undefined });

/** Returns true if the OS will deliver fixes while the app is in use. */
export function isLocationAvailable({ access, areServicesOn }: LocationPermission): boolean {
  return areServicesOn && (access === "whileUsing" || access === "always");
}

export function getLocationPermission(): Readonly<LocationPermission> {
  return permission;
}

export function useLocationPermission(): LocationPermission {
  const { access, isPrecise, areServicesOn } = useSnapshot(permission);
  return { access, isPrecise, areServicesOn };
}

export function onLocationPermissionChange(listener: () => void): Unsubscribe {
  return subscribe(permission, listener);
}

/** Reads the permission from the OS, stores it and returns it. */
export async function refreshLocationPermission(): Promise<LocationPermission> {
  const currentPermission = await getServices().location.getPermission();
  Object.assign(permission, currentPermission);
  if (!isLocationAvailable(currentPermission)) setLatestFix(undefined);
  return currentPermission;
}

/**
 * Asks for `always`, which both platforms grant only after `whileUsing`. An explanation comes first,
 * because the system dialog may not be in the app's language.
 */
export async function requestAlwaysAccess(): Promise<"granted" | "refused" | "cancelled"> {
  const { location, dialogs } = getServices();
  const isConfirmed = await dialogs.requestConfirmation({
    title: i18n.t("alerts.alwaysExplainer.title"),
    message: i18n.t("alerts.alwaysExplainer.message"),
    confirmLabel: i18n.t("alerts.alwaysExplainer.confirm"),
    cancelLabel: i18n.t("alerts.notNow"),
  });
  if (!isConfirmed) return "cancelled";

  await location.requestPermission("always");
  return (await refreshLocationPermission()).access === "always" ? "granted" : "refused";
}

/** Asks for `level` and returns the resulting permission. */
export async function requestLocationAccess(
  level: LocationAccessLevel,
): Promise<LocationPermission> {
  await getServices().location.requestPermission("whileUsing");
  const { access } = await refreshLocationPermission();
  if (level === "always" && access === "whileUsing") await requestAlwaysAccess();
  return { ...permission };
}

export function getLatestFix(): Fix | undefined {
  return position.latestFix;
}

export function setLatestFix(fix: Fix | undefined): void {
  position.latestFix = fix && ref(fix);
}

/** Returns the last fix, of any age and accuracy. To record a position, use `useFreshFix`. */
export function useLatestFix(): Fix | undefined {
  return useSnapshot(position).latestFix;
}
