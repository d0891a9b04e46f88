import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { radii, type Tone, tones, useTheme } from "./theme";

/** A decorative icon on a disc in the colours of `tone`. */
export function IconDisc({ icon, tone = "info" }: { icon: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.disc, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
