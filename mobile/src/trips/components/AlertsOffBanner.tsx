import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { updatePreferences, usePreferences } from "@/preferences/preferencesStore";
import { Banner } from "@/ui/Banner";
import { runUserAction } from "@/ui/toast";

/** Renders nothing while zone alerts are switched on. */
export function AlertsOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (usePreferences().alertsEnabled) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t("trips.alertsOff.message")}
      action={{
        label: t("trips.alertsOff.action"),
        onPress: () =>
          runUserAction("enable the alerts", updatePreferences({ alertsEnabled: true })),
      }}
    />
  );
}
