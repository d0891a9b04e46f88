import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { Icon, type IconName } from "./Icon";
import { useTheme } from "./theme";

const WIDTH = 200;
const HEIGHT = 128;
const SUN_PATH = "M60 86A52 52 0 1 1 140 86Z";
const HEADLANDS_PATH =
  "M134 86L140 73L146 71L149 62C160 58 172 62 180 69C187 75 194 79 200 86Z" +
  "M4 86C12 83 17 77 26 77C34 77 38 82 46 86Z";
const GULLS_PATH = "M14 38Q21 32 26 40Q30 31 38 34M34 19Q39 15 42 21Q45 15 50 17";
const WAVES_PATH =
  "M20 95q10 6 20 0q10 6 20 0q10 6 20 0q10 6 20 0q10 6 20 0q10 6 20 0q10 6 20 0q10 6 20 0" +
  "M50 106q10 6 20 0q10 6 20 0q10 6 20 0q10 6 20 0q10 6 20 0" +
  "M80 117q10 6 20 0q10 6 20 0";

/** Draws `icon` on the sun of a small seascape. */
export function EmptyStatePicture({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={SUN_PATH} fill={colors.primaryContainer} />
        <Path d={HEADLANDS_PATH} fill={colors.primary} fillOpacity={0.3} />
        <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
          <Path d={GULLS_PATH} strokeWidth={1.5} strokeOpacity={0.7} />
          <Path d={WAVES_PATH} strokeWidth={2} strokeOpacity={0.45} />
        </G>
      </Svg>
      <Icon name={icon} size={44} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: WIDTH, height: HEIGHT, alignItems: "center", paddingTop: 26 },
});
