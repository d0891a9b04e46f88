import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PLACE_MARKER_STYLES } from "@/basemap/markerStyle";
import { Icon } from "@/ui/Icon";
import { radii, useTheme } from "@/ui/theme";

import type { MarkerLayer } from "../mapLayersStore";

export const LEGEND_SYMBOL_SIZE = 32;

const LAYER_ICONS: Record<MarkerLayer, keyof typeof PLACE_MARKER_STYLES> = {
  archaeology: "shipwreck",
  geology: "geology",
  routes: "route",
  reports: "report",
};

/** The legend's copy of a marker of `layer`. */
export function MarkerSymbol({ layer }: { layer: MarkerLayer }): ReactElement {
  const { scheme } = useTheme();
  const { glyph, colors } = PLACE_MARKER_STYLES[LAYER_ICONS[layer]];
  return (
    <View style={[styles.disc, { backgroundColor: colors[scheme] }]}>
      <Icon name={glyph} size={19} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: LEGEND_SYMBOL_SIZE,
    height: LEGEND_SYMBOL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
