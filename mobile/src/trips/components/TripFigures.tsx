import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { MAX_OVERLAY_TEXT_SCALE } from "@/ui/theme";

import { formatDuration } from "../tripStatus";
import { type Motion, MPS_PER_KNOT } from "../velocity";

const UNKNOWN_VALUE = "–";
/** Keeps the three figures in one row on a 320 pt screen. */
const MAX_FIGURE_SCALE = 1.1;

interface TripFigureProps {
  label: string;
  /** Undefined while there is no fix. */
  value: string | undefined;
  unit?: "knots" | "metres";
}

function TripFigure({ label, value, unit }: TripFigureProps): ReactElement {
  const { t } = useTranslation();
  const unitName = unit ? t(`trips.units.${unit}.name`) : "";
  const spokenValue = value ? `${value} ${unitName}`.trim() : t("trips.figures.unknown");
  return (
    <View accessible role="group" aria-label={`${label}: ${spokenValue}`} style={styles.figure}>
      <AppText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
      >
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="figure" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
          {value ?? UNKNOWN_VALUE}
        </AppText>
        {value && unit && (
          <AppText
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
          >
            {t(`trips.units.${unit}.symbol`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface TripFiguresProps {
  /** Undefined without a GPS signal. */
  motion: Motion | undefined;
  durationMs: number;
}

export function TripFigures({ motion, durationMs }: TripFiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.figures}>
      <TripFigure
        label={t("trips.figures.speed")}
        value={motion && (motion.speedMps / MPS_PER_KNOT).toFixed(1)}
        unit="knots"
      />
      <TripFigure label={t("trips.figures.duration")} value={formatDuration(durationMs)} />
      <TripFigure
        label={t("trips.figures.accuracy")}
        value={motion && `±${Math.round(motion.accuracyM)}`}
        unit="metres"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  figure: { flexGrow: 1, minWidth: "25%" },
  value: { flexDirection: "row", alignItems: "baseline", gap: 4 },
});
