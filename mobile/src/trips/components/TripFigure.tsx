import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";

const UNKNOWN_VALUE = "–";

interface TripFigureProps {
  label: string;
  /** Undefined while there is no fix. */
  value: string | undefined;
  unit?: string;
  /** `unit` in full, for screen readers. */
  unitName?: string;
}

export function TripFigure({ label, value, unit, unitName = "" }: TripFigureProps): ReactElement {
  const { t } = useTranslation();
  const spokenValue = value ? `${value} ${unitName}`.trim() : t("trips.figures.unknown");
  return (
    <View accessible role="group" aria-label={`${label}: ${spokenValue}`} style={styles.figure}>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="figure">{value ?? UNKNOWN_VALUE}</AppText>
        {value && unit && (
          <AppText variant="secondary" color="textSecondary">
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: "30%" },
  value: { flexDirection: "row", alignItems: "baseline", gap: 4 },
});
