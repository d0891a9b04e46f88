import { i18n } from "@/i18n/i18n";
import {
  isLocationAvailable,
  requestAlwaysAccess,
  requestLocationAccess,
} from "@/location/locationStore";
import { offerSystemSettings } from "@/location/offerSystemSettings";
import { registerPushChannel } from "@/notices/noticeStore";

import { requestNotificationAccess } from "./notificationAccess";
import type { PermissionProblem } from "./permissionProblem";

/** Each resolves to false if the OS has refused it. */
const IN_APP_REQUESTS: Partial<Record<PermissionProblem, () => Promise<boolean>>> = {
  locationDenied: async () => isLocationAvailable(await requestLocationAccess("whileUsing")),
  approximateOnly: async () => (await requestLocationAccess("whileUsing")).isPrecise,
  whileUsingOnly: async () => (await requestAlwaysAccess()) !== "refused",
  notificationsRefused: requestNotificationAccess,
  pushFailed: registerPushChannel,
};

/**
 * Asks the OS for what `problem` lacks. The OS may refuse without showing a dialog, so a refusal is
 * followed by directions and a link to the system settings.
 */
export async function resolveProblem(problem: PermissionProblem): Promise<void> {
  if (await IN_APP_REQUESTS[problem]?.()) return;

  await offerSystemSettings({
    title: i18n.t(`alerts.problems.${problem}.title`),
    message: i18n.t(`alerts.problems.${problem}.instructions`),
    target: problem === "servicesOff" ? "locationServices" : "app",
  });
}
