import { getLondonDate, type LocalDate } from "@glannau/core/time/londonTime";
import type { TimeRange } from "@glannau/core/time/timeRange";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { formatRelativeDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { Card } from "@/ui/Card";

import { getTimeAtFraction } from "../chartScale";
import { formatTime } from "../formatTide";
import { interpolateLevel, sampleCurve } from "../tideCurve";
import { getDayRange, getDayTides, type Tide } from "../tideTable";
import { CHART_HEIGHT, TideChart } from "./TideChart";
import { TideReading } from "./TideReading";

// A drag selects a time if it passes the horizontal threshold first, and otherwise scrolls.
const DRAG_THRESHOLD_PT = 6;
const SCROLL_THRESHOLD_PT = 8;

interface TideCurveCardProps {
  table: readonly Tide[];
  date: LocalDate;
  now: Date;
  daylight: TimeRange | undefined;
}

/** The day's curve, under the level now or at the dragged time, or else under the day's range. */
export function TideCurveCard({
  table,
  date,
  now,
  daylight,
}: TideCurveCardProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const [draggedTimeMs, setDraggedTimeMs] = useState<number>();
  const day = getDayRange(date);
  const segments = sampleCurve(table, day);
  if (segments.length === 0) return null;

  const today = getLondonDate(now);
  const tides = getDayTides(table, date);
  const heightsM = (tides.length > 1 ? tides : segments.flat()).map(({ heightM }) => heightM);
  const isDragging = draggedTimeMs !== undefined;
  const level =
    isDragging || date === today
      ? interpolateLevel(table, draggedTimeMs ?? now.getTime())
      : undefined;
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .failOffsetY([-SCROLL_THRESHOLD_PT, SCROLL_THRESHOLD_PT])
    .onUpdate(({ x }) => setDraggedTimeMs(getTimeAtFraction(day, x / width)))
    .onFinalize(() => setDraggedTimeMs(undefined));

  return (
    <Card>
      {level ? (
        <TideReading
          caption={t(level.isRising ? "tides.rising" : "tides.falling", {
            time: isDragging ? formatTime(level.timeMs) : t("tides.now"),
          })}
          heightM={level.heightM}
          qualifier={t("tides.approximate")}
          icon={level.isRising ? "arrow-top-right" : "arrow-bottom-right"}
        />
      ) : (
        <TideReading
          caption={formatRelativeDate(date, today, language)}
          heightM={Math.max(...heightsM) - Math.min(...heightsM)}
          qualifier={t("tides.range")}
        />
      )}
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="img"
          aria-label={t("tides.curve")}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <TideChart
              date={date}
              width={width}
              segments={segments}
              daylight={daylight}
              markedLevel={level}
            />
          )}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
