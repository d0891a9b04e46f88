import type { TidePort } from "@glannau/core/content/tide";
import type { LocalDate } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Tag } from "@/ui/Tag";
import { useNow } from "@/ui/useNow";

import { getDaylight } from "../daylight";
import { formatTime } from "../formatTide";
import { getTidePhase } from "../tidePhase";
import { getDayTides, type Tide } from "../tideTable";
import { TideCurveCard } from "./TideCurveCard";
import { TideNotes } from "./TideNotes";
import { TideRow } from "./TideRow";

const SUN_ICONS = { sunrise: "weather-sunset-up", sunset: "weather-sunset-down" } as const;

function SunTime({
  event,
  timeMs,
}: {
  event: keyof typeof SUN_ICONS;
  timeMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const time = formatTime(timeMs);
  return (
    <View accessible role="group" aria-label={t(`tides.${event}`, { time })} style={styles.sunTime}>
      <Icon name={SUN_ICONS[event]} size={20} color="textSecondary" />
      <AppText variant="secondary" color="textSecondary">
        {time}
      </AppText>
    </View>
  );
}

interface TideDayProps {
  port: TidePort;
  table: readonly Tide[];
  date: LocalDate;
}

export function TideDay({ port, table, date }: TideDayProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const daylight = getDaylight(port, date);
  const phase = getTidePhase(table, date);
  return (
    <>
      <TideCurveCard table={table} date={date} now={now} daylight={daylight} />
      <CardList>
        {getDayTides(table, date).map((tide) => (
          <TideRow key={tide.timeMs} tide={tide} isPast={tide.timeMs < now.getTime()} />
        ))}
      </CardList>
      <View style={styles.conditions}>
        {daylight && (
          <View style={styles.sunTimes}>
            <SunTime event="sunrise" timeMs={daylight.startMs} />
            <SunTime event="sunset" timeMs={daylight.endMs} />
          </View>
        )}
        {phase && <Tag icon="waves" label={t(`tides.phases.${phase}.name`)} />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t("tides.disclaimer")}
      </AppText>
      <TideNotes phase={phase} attribution={port.attribution} />
    </>
  );
}

const styles = StyleSheet.create({
  conditions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 8 },
  sunTimes: { flexDirection: "row", gap: 20 },
  sunTime: { flexDirection: "row", alignItems: "center", gap: 6 },
});
