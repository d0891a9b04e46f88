import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme";

import type { GpsSearch } from "../../hooks/useGpsSearch";

interface LocationPromptProps {
  gps: GpsSearch;
  onOpenMap: () => void;
}

/** The state of the GPS search, with the two ways to get a position. */
export function LocationPrompt({ gps, onOpenMap }: LocationPromptProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSearching = gps.status === "searching";
  return (
    <View style={styles.prompt}>
      <View style={styles.status}>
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
  status: { flexDirection: "row", alignItems: "center", gap: 10 },
  message: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, flexShrink: 1 },
});
