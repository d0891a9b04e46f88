import type { SizeClass } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { applyOpacity, useTheme } from "@/ui/theme";
import { lightTheme } from "@/ui/themeColors";

const RULER_HEIGHT = 18;
const RULER_LENGTH_CM = 200;
const TICK_INTERVAL_CM = 5;
const MAJOR_TICK_INTERVAL_CM = 25;
const TICK_HEIGHT = 5;
const MAJOR_TICK_HEIGHT = 10;
const FILL_COLOR = "#F0C75E";

const TICKS_CM = Array.from(
  { length: RULER_LENGTH_CM / TICK_INTERVAL_CM - 1 },
  (_tick, index) => (index + 1) * TICK_INTERVAL_CM,
);

const MAX_LENGTHS_CM: Record<SizeClass, number> = {
  tiny: 10,
  small: 30,
  medium: 60,
  large: 150,
  huge: RULER_LENGTH_CM,
};

function formatOffset(lengthCm: number): string {
  return `${(100 * lengthCm) / RULER_LENGTH_CM}%`;
}

/** A decorative ruler, filled up to the upper bound of `sizeClass`. */
export function SizeRuler({ sizeClass }: { sizeClass: SizeClass }): ReactElement {
  const { colors } = useTheme();
  const maxLengthCm = MAX_LENGTHS_CM[sizeClass];
  return (
    <View aria-hidden style={styles.ruler}>
      <Svg width="100%" height={RULER_HEIGHT}>
        <Rect width="100%" height={RULER_HEIGHT} fill={colors.background} />
        <Rect width={formatOffset(maxLengthCm)} height={RULER_HEIGHT} fill={FILL_COLOR} />
        {TICKS_CM.map((tickCm) => (
          <Line
            key={tickCm}
            x1={formatOffset(tickCm)}
            x2={formatOffset(tickCm)}
            y2={tickCm % MAJOR_TICK_INTERVAL_CM === 0 ? MAJOR_TICK_HEIGHT : TICK_HEIGHT}
            stroke={
              tickCm < maxLengthCm
                ? applyOpacity(lightTheme.colors.text, 0.6)
                : applyOpacity(colors.text, 0.2)
            }
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ruler: { overflow: "hidden", borderRadius: 4 } });
