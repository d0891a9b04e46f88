import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getMonthName } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";

import { AppText } from "./AppText";
import { createThemedStyles, radii, useTheme } from "./theme";

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

interface SeasonBarProps {
  /** From 1 to 12. */
  activeMonths: readonly number[];
  /** The month that gets a ring. */
  currentMonth: number;
  tint?: string;
}

export function SeasonBar({ activeMonths, currentMonth, tint }: SeasonBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { colors } = useTheme();
  const monthNames = activeMonths.map((month) => getMonthName(month, "long", language));
  const label = activeMonths.length === MONTHS.length ? t("common.allYear") : monthNames.join(", ");

  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {MONTHS.map((month) => {
        const isCurrent = month === currentMonth;
        const backgroundColor = activeMonths.includes(month)
          ? (tint ?? colors.primary)
          : colors.border;
        return (
          <View key={month} style={styles.month}>
            <View style={[styles.ring, isCurrent && styles.currentRing]}>
              <View style={[styles.segment, { backgroundColor }]} />
            </View>
            <AppText
              variant={isCurrent ? "captionStrong" : "caption"}
              color={isCurrent ? "text" : "textSecondary"}
              maxFontSizeMultiplier={1.3}
              style={styles.initial}
            >
              {getMonthName(month, "narrow", language)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: "row", marginHorizontal: -2 },
  month: { flex: 1, gap: 2 },
  ring: {
    marginHorizontal: -1,
    padding: 1.5,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radii.round,
  },
  currentRing: { borderColor: colors.text },
  segment: { height: 10, borderRadius: radii.round },
  initial: { textAlign: "center" },
}));
