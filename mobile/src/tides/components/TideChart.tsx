import { getLondonInstant, type LocalDate } from "@glannau/core/time/londonTime";
import type { TimeRange } from "@glannau/core/time/timeRange";
import type { ReactElement } from "react";
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from "react-native-svg";

import { fonts, typography, useTheme } from "@/ui/theme";

import { type ChartScale, createChartScale } from "../chartScale";
import type { WaterLevel } from "../tideCurve";
import { getDayRange } from "../tideTable";

export const CHART_HEIGHT = 180;
const PLOT_HEIGHT = 150;
const AXIS_LABEL_Y = 170;
const AXIS_TIMES = ["06:00", "12:00", "18:00"];

const CHART_COLORS = {
  light: { water: "#3FB0BF47", night: "#1B3A6B17", marker: "#C2452D" },
  dark: { water: "#6CCBD629", night: "#00000038", marker: "#FFA184" },
};

interface CurveSegmentProps {
  levels: readonly WaterLevel[];
  scale: ChartScale;
}

function CurveSegment({ levels, scale: { getX, getY } }: CurveSegmentProps): ReactElement {
  const { colors, scheme } = useTheme();
  const points = levels.map(
    ({ timeMs, heightM }) => `${getX(timeMs).toFixed(2)} ${getY(heightM).toFixed(2)}`,
  );
  const linePath = `M${points.join("L")}`;
  const areaPath = `${linePath}V${CHART_HEIGHT}H${getX(levels[0].timeMs)}Z`;
  return (
    <G>
      <Path d={areaPath} fill={CHART_COLORS[scheme].water} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}

interface TideChartProps {
  date: LocalDate;
  width: number;
  /** Must not be empty. */
  segments: readonly WaterLevel[][];
  daylight: TimeRange | undefined;
  markedLevel: WaterLevel | undefined;
}

export function TideChart({
  date,
  width,
  segments,
  daylight,
  markedLevel,
}: TideChartProps): ReactElement {
  const { colors, scheme } = useTheme();
  const heightsM = segments.flat().map(({ heightM }) => heightM);
  const scale = createChartScale(getDayRange(date), heightsM, { width, height: PLOT_HEIGHT });
  const { getX, getY } = scale;
  const marker = markedLevel && { x: getX(markedLevel.timeMs), y: getY(markedLevel.heightM) };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {daylight && (
        <G fill={CHART_COLORS[scheme].night}>
          <Rect width={getX(daylight.startMs)} height={CHART_HEIGHT} />
          <Rect
            x={getX(daylight.endMs)}
            width={width - getX(daylight.endMs)}
            height={CHART_HEIGHT}
          />
        </G>
      )}
      {segments.map((levels) => (
        <CurveSegment key={levels[0].timeMs} levels={levels} scale={scale} />
      ))}
      {AXIS_TIMES.map((time) => (
        <SvgText
          key={time}
          x={getX(getLondonInstant(date, time).getTime())}
          y={AXIS_LABEL_Y}
          textAnchor="middle"
          fontFamily={fonts.regular}
          fontSize={typography.caption.fontSize}
          fill={colors.text}
        >
          {time}
        </SvgText>
      ))}
      {marker && (
        <G>
          <Line
            x1={marker.x}
            x2={marker.x}
            y1={marker.y}
            y2={PLOT_HEIGHT}
            stroke={colors.text}
            strokeDasharray={[2, 3]}
          />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={7}
            fill={CHART_COLORS[scheme].marker}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </G>
      )}
    </Svg>
  );
}
