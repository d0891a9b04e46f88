import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { PLACE_MARKER_STYLES } from "@/basemap/markerStyle";
import { Icon } from "@/ui/Icon";
import { radii, useTheme } from "@/ui/theme";

import type { MarkerLayer } from "../mapLayersStore";

export const LEGEND_SYMBOL_SIZE = 32;
const PAIRED_DISC_SIZE = 22;
const GLYPH_SCALE = 0.6;

const LAYER_ICONS = { archaeology: "shipwreck", routes: "route", reports: "report" } as const;

interface MarkerDiscProps {
  icon: keyof typeof PLACE_MARKER_STYLES;
  size: number;
  style?: StyleProp<ViewStyle>;
}

function MarkerDisc({ icon, size, style }: MarkerDiscProps): ReactElement {
  const { scheme } = useTheme();
  const { glyph, colors } = PLACE_MARKER_STYLES[icon];
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[scheme] }, style]}
    >
      <Icon name={glyph} size={size * GLYPH_SCALE} color="onPrimary" />
    </View>
  );
}

/** The legend's copy of the markers of `layer`. */
export function LayerSymbol({ layer }: { layer: MarkerLayer }): ReactElement {
  if (layer !== "geology") {
    return <MarkerDisc icon={LAYER_ICONS[layer]} size={LEGEND_SYMBOL_SIZE} />;
  }
  return (
    <View style={styles.pair}>
      <MarkerDisc icon="geology" size={PAIRED_DISC_SIZE} />
      <MarkerDisc icon="industry" size={PAIRED_DISC_SIZE} style={styles.secondDisc} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  pair: { width: LEGEND_SYMBOL_SIZE },
  secondDisc: { alignSelf: "flex-end", marginTop: -8, marginRight: -4 },
});
