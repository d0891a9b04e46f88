import type { LatLon } from "@glannau/core/geo/geometry";
import type { LocalDate } from "@glannau/core/time/londonTime";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { formatRelativeDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { PressableCard } from "@/ui/Card";
import { Grid } from "@/ui/Grid";
import { Icon } from "@/ui/Icon";
import { useColumnCount, useIsLargeText } from "@/ui/useLayout";
import { useToday } from "@/ui/useNow";

import { formatHeight, formatTideLabel, formatTime } from "../formatTide";
import { findTidePort, getPortNames } from "../tidePorts";
import { getDayTides, getTideTable, type Tide } from "../tideTable";

const MIN_COLUMN_WIDTH = 68;
const MAX_COLUMN_COUNT = 4;

function TideColumns({ tides }: { tides: readonly Tide[] }): ReactElement {
  const { t } = useTranslation();
  const isSingleRow = useColumnCount(MIN_COLUMN_WIDTH, MAX_COLUMN_COUNT) === MAX_COLUMN_COUNT;
  return (
    <Grid columnCount={isSingleRow ? MAX_COLUMN_COUNT : MAX_COLUMN_COUNT / 2} gap={6}>
      {tides.map(({ type, timeMs, heightM }) => (
        <View key={timeMs}>
          <AppText variant="captionStrong" color="primary">
            {t(`tides.shortTypes.${type}`)}
          </AppText>
          <AppText variant="bodyStrong">{formatTime(timeMs)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatHeight(heightM)}
          </AppText>
        </View>
      ))}
    </Grid>
  );
}

interface TideSummaryProps {
  point: LatLon;
  date: LocalDate;
}

/** The tides on `date` at the port nearest to `point`, linked to Tides. Empty outside Pembrokeshire. */
export function TideSummary({ point, date }: TideSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const content = useContent();
  const isLargeText = useIsLargeText();
  const dateText = formatRelativeDate(date, useToday(), useLanguage());
  const port = findTidePort(content, point);
  if (port === undefined) return null;

  const tides = getDayTides(getTideTable(content.tideEvents, port.id), date);
  const title = t("tides.summary.title", { port: getText(getPortNames(port), "name") });
  const note = t(tides.length > 0 ? "tides.summary.note" : "tides.noRows.title");
  return (
    <PressableCard
      isPadded
      label={[title, dateText, ...tides.map((tide) => formatTideLabel(tide, t)), note].join(". ")}
      onPress={() => router.push({ pathname: "/tides", params: { portId: port.id, date } })}
    >
      <View style={styles.header}>
        {!isLargeText && <Icon name="waves" />}
        <View style={styles.titles}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.7}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {dateText}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      {tides.length > 0 && <TideColumns tides={tides} />}
      <AppText variant="caption" color="textSecondary">
        {note}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: 4 },
  titles: { flex: 1 },
});
