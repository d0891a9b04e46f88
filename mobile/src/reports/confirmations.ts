import { i18n } from "@/i18n/i18n";
import { getServices } from "@/services/services";

import type { Report } from "./report";

function getDeliveryState({ status, hasUploadStarted }: Report): "unsent" | "attempted" | "sent" {
  if (status === "sent") return "sent";
  return hasUploadStarted ? "attempted" : "unsent";
}

export function confirmDeletion(report: Report): Promise<boolean> {
  return getServices().dialogs.requestConfirmation({
    title: i18n.t("reports.detail.deleteTitle"),
    message: i18n.t(`reports.detail.deleteMessages.${getDeliveryState(report)}`),
    confirmLabel: i18n.t("common.delete"),
    cancelLabel: i18n.t("common.cancel"),
    isDestructive: true,
  });
}

/** Asks before the form closes and loses changes. `reason` selects the message. */
export function confirmDiscard(
  reason: "unsubmittedEdit" | "saveFailed" | "photosPending",
): Promise<boolean> {
  return getServices().dialogs.requestConfirmation({
    title: i18n.t("reports.form.discardTitle"),
    message: i18n.t(`reports.form.discardMessages.${reason}`),
    confirmLabel: i18n.t("reports.form.discard"),
    cancelLabel: i18n.t("reports.form.keepEditing"),
    isDestructive: true,
  });
}
