import { i18n } from "@/i18n/i18n";
import { getServices } from "@/services/services";

interface SettingsOffer {
  title: string;
  message: string;
  /** The app's own settings, or the phone-wide location switch. */
  target: "app" | "locationServices";
}

/** Shows `message`, and opens the system settings if the user agrees. */
export async function offerSystemSettings({
  title,
  message,
  target,
}: SettingsOffer): Promise<void> {
  const { dialogs, location } = getServices();
  const isConfirmed = await dialogs.requestConfirmation({
    title,
    message,
    confirmLabel: i18n.t("common.openSettings"),
    cancelLabel: i18n.t("alerts.notNow"),
  });
  if (!isConfirmed) return;
  if (target === "locationServices") await location.openServicesSettings();
  else await dialogs.openSystemSettings();
}
