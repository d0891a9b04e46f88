import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { lightTheme } from "./themeColors";

const EXTRA_HEIGHT = 14;

/** Keeps dark status bar icons legible on a dark photograph or placeholder. */
export function StatusBarScrim(): ReactElement {
  const gradientId = useId();
  const height = useSafeAreaInsets().top + EXTRA_HEIGHT;
  const color = lightTheme.colors.surface;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.75} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
