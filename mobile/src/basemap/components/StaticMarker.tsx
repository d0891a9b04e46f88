import type { PlanePoint } from "@glannau/core/geo/mercator";
import type { ReactElement } from "react";
import { Circle, G, Text } from "react-native-svg";

import { fonts, useTheme } from "@/ui/theme";

const DOT_RADIUS = 6.5;
const HALO_RADIUS = 16;
const LABELLED_RADIUS = 11;
const FONT_SIZE = 12;
/** Half the height of a digit, which centres it vertically. */
const BASELINE_OFFSET = 4.2;

interface StaticMarkerProps extends PlanePoint {
  color?: string;
  label?: string;
}

export function StaticMarker({ x, y, color, label }: StaticMarkerProps): ReactElement {
  const { colors } = useTheme();
  const outline = { stroke: colors.surface, strokeWidth: 2 };

  if (label === undefined) {
    return (
      <G fill={color ?? colors.error}>
        <Circle cx={x} cy={y} r={HALO_RADIUS} opacity={0.2} />
        <Circle cx={x} cy={y} r={DOT_RADIUS} {...outline} />
      </G>
    );
  }
  return (
    <G>
      <Circle cx={x} cy={y} r={LABELLED_RADIUS} fill={color ?? colors.primary} {...outline} />
      <Text
        x={x}
        y={y + BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={FONT_SIZE}
        fill={colors.onPrimary}
      >
        {label}
      </Text>
    </G>
  );
}
