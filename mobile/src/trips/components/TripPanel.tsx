import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CompactProblemBanner } from "@/alerts/components/ProblemBanner";
import { i18n } from "@/i18n/i18n";
import { getServices } from "@/services/services";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { navigateBack } from "@/ui/navigateBack";
import { createThemedStyles, MAX_OVERLAY_TEXT_SCALE, radii, SCREEN_MARGIN } from "@/ui/theme";
import { runUserAction } from "@/ui/toast";

import { useTripProblem } from "../hooks/useTripProblem";
import { endTrip } from "../tripStore";
import { AlertsOffBanner } from "./AlertsOffBanner";

/** Asks first, because spray on a screen registers as taps. */
async function confirmEndTrip(): Promise<void> {
  const isConfirmed = await getServices().dialogs.requestConfirmation({
    title: i18n.t("trips.endDialog.title"),
    message: i18n.t("trips.endDialog.message"),
    confirmLabel: i18n.t("trips.end"),
    cancelLabel: i18n.t("common.cancel"),
  });
  if (!isConfirmed) return;
  await endTrip();
  navigateBack();
}

export function TripPanel({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const problem = useTripProblem();

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      {problem && <CompactProblemBanner problem={problem} style={styles.problem} />}
      <AlertsOffBanner />
      {children}
      <View style={styles.battery}>
        <Icon name="battery-alert-variant-outline" size={16} color="textSecondary" />
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
          style={styles.batteryText}
        >
          {t("common.batteryWarning")}
        </AppText>
      </View>
      <Button
        variant="tonal"
        icon="stop"
        label={t("trips.end")}
        onPress={() => runUserAction("end the trip", confirmEndTrip())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  panel: {
    gap: 12,
    marginTop: -radii.sheet,
    paddingTop: 18,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  problem: { boxShadow: [] },
  battery: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: -4 },
  batteryText: { flex: 1 },
}));
