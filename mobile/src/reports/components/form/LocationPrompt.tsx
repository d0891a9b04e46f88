import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

import type { GpsSearch } from "../../hooks/useGpsSearch";

interface LocationPromptProps {
  gps: GpsSearch;
  onOpenMap: () => void;
}

/** The state of the GPS search, with the two ways to get a position. */
export function LocationPrompt({ gps, onOpenMap }: LocationPromptProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isSearching = gps.status === "searching";
  return (
    <View style={styles.prompt}>
      <View style={[styles.status, !isLargeText && styles.row]}>
        {isSearching ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="map-marker-question-outline" size={26} />
        )}
        <AppText variant="secondary" style={styles.message}>
          {t(`reports.location.gpsStatuses.${gps.status}`)}
        </AppText>
      </View>
      <View style={styles.actions}>
        {!isSearching && (
          <Button
            isCompact
            variant="tonal"
            icon="crosshairs-gps"
            label={t("reports.location.useGps")}
            onPress={gps.startSearch}
            style={styles.action}
          />
        )}
        <Button
          isCompact
          variant="tonal"
          icon="map-outline"
          label={t("reports.location.chooseOnMap")}
          onPress={onOpenMap}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 12, padding: 14 },
  status: { alignItems: "flex-start", gap: 10 },
  row: { flexDirection: "row", alignItems: "center" },
  message: { flexShrink: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, flexShrink: 1 },
});
