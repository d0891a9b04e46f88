import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnsentReportCount } from "@/reports/reportStore";
import { getServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { runUserAction } from "@/ui/toast";

export function ClearDataButton({
  onClearData,
}: {
  onClearData: () => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const unsentCount = useUnsentReportCount();

  async function confirmAndClearData(): Promise<void> {
    const message = t("settings.clearData.message");
    const unsentWarning = t("settings.clearData.unsentWarning", { count: unsentCount });
    const isConfirmed = await getServices().dialogs.requestConfirmation({
      title: t("settings.clearData.title"),
      message: unsentCount > 0 ? `${unsentWarning}\n\n${message}` : message,
      confirmLabel: t("settings.clearData.action"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) await onClearData();
  }

  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label={t("settings.clearData.action")}
      onPress={() => runUserAction("clear the app's data", confirmAndClearData())}
    />
  );
}
