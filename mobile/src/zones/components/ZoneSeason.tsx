import type { Zone } from "@glannau/core/content/zone";
import { getDateParts, type LocalDate } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { SeasonBar } from "@/ui/SeasonBar";
import { useTheme } from "@/ui/theme";

import { formatSeasonDates, getSeasonMonths } from "../zoneSeason";

export function ZoneSeason({ zone, date }: { zone: Zone; date: LocalDate }): ReactElement {
  const { zoneColors } = useTheme();
  const seasonDates = formatSeasonDates(zone, useLanguage());
  return (
    <View style={styles.season}>
      <SeasonBar
        activeMonths={getSeasonMonths(zone)}
        currentMonth={getDateParts(date).month}
        tint={zoneColors[zone.type]}
      />
      {seasonDates !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {seasonDates}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ season: { gap: 4 } });
