import { i18n } from "@/i18n/i18n";
import { getServices } from "@/services/services";

import type { Report } from "./report";

function getDeliveryState({
  status,
  serverId,
  attemptCount,
}: Report): "unsent" | "attempted" | "sent" {
  if (status === "sent") return "sent";
  // After a lost response the server may hold the report, although the phone has no serverId.
  return serverId !== undefined || attemptCount > 0 ? "attempted" : "unsent";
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

/** Asks before closing the form on an edit of a submitted `report`, or on a draft that failed to save. */
export function confirmDiscard(report: Report): Promise<boolean> {
  const isDraft = report.status === "draft";
  return getServices().dialogs.requestConfirmation({
    title: i18n.t("reports.form.discardTitle"),
    message: i18n.t(
      isDraft ? "reports.form.discardUnsavedMessage" : "reports.form.discardEditMessage",
    ),
    confirmLabel: i18n.t("reports.form.discard"),
    cancelLabel: i18n.t("reports.form.keepEditing"),
    isDestructive: true,
  });
}
