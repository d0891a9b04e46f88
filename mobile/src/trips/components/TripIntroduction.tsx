import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { usePreferences } from "@/preferences/preferencesStore";
import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";
import { radii } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

/** At 100% text size. */
const MIN_PICTURE_WINDOW_HEIGHT = 740;

function FeatureRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.feature}>
      {!isLargeText && <Icon name={icon} />}
      <AppText style={styles.featureText}>{text}</AppText>
    </View>
  );
}

export function TripIntroduction({ isWalk }: { isWalk: boolean }): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { alertsEnabled } = usePreferences();
  // In a short window, or with AlertsOffBanner, the picture would push the start button off screen.
  const hasPicture = alertsEnabled && height >= MIN_PICTURE_WINDOW_HEIGHT * fontScale;
  return (
    <>
      {hasPicture && (
        <ContentImage
          illustrationId={isWalk ? "shore-walking" : "boating"}
          style={styles.picture}
        />
      )}
      <FeatureRow icon="bell-ring-outline" text={t("trips.startSheet.warnings")} />
      <FeatureRow icon="cellphone-lock" text={t("trips.startSheet.locked")} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 160, borderRadius: radii.card },
  feature: { flexDirection: "row", gap: 12 },
  featureText: { flex: 1 },
});
