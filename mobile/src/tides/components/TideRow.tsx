import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { useIsLargeText } from "@/ui/useLayout";

import { formatHeight, formatTideLabel, formatTime } from "../formatTide";
import type { Tide } from "../tideTable";

export function TideRow({ tide, isPast }: { tide: Tide; isPast: boolean }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const color = isPast ? "textSecondary" : "text";
  return (
    <View
      accessible
      role="group"
      aria-label={formatTideLabel(tide, t)}
      style={[styles.container, !isLargeText && styles.singleLine]}
    >
      <View style={styles.cells}>
        <Icon name={tide.type === "high" ? "arrow-up" : "arrow-down"} size={20} />
        <AppText color={color}>{t(`tides.types.${tide.type}`)}</AppText>
      </View>
      <View style={[styles.cells, styles.figures]}>
        <AppText variant="bodyStrong" color={color} style={styles.time}>
          {formatTime(tide.timeMs)}
        </AppText>
        <AppText color={color} style={styles.height}>
          {formatHeight(tide.heightM)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingVertical: 15 },
  singleLine: { flexDirection: "row", justifyContent: "space-between" },
  cells: { flexDirection: "row", alignItems: "center", gap: 12 },
  figures: { justifyContent: "space-between" },
  time: { fontSize: 18, fontVariant: ["tabular-nums"] },
  height: { minWidth: 56, textAlign: "right", fontVariant: ["tabular-nums"] },
});
