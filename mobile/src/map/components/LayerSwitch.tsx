import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SwitchRow } from "@/ui/ListRow";
import { runUserAction } from "@/ui/toast";
import { useIsLargeText } from "@/ui/useLayout";

import { type MapLayer, setLayerVisibility, useHiddenLayers } from "../mapLayersStore";

interface LayerSwitchProps {
  layer: MapLayer;
  title: string;
  /** The layer's symbol on the map. */
  symbol?: ReactElement;
}

export function LayerSwitch({ layer, title, symbol }: LayerSwitchProps): ReactElement {
  const hiddenLayers = useHiddenLayers();
  const isLargeText = useIsLargeText();
  return (
    <View>
      {/* SwitchRow omits `leading` at large text sizes, but a legend needs its symbols. */}
      {isLargeText && symbol && <View style={styles.stackedSymbol}>{symbol}</View>}
      <SwitchRow
        title={title}
        leading={symbol}
        isOn={!hiddenLayers.includes(layer)}
        onChange={(isOn) => runUserAction("store the map layers", setLayerVisibility(layer, isOn))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stackedSymbol: { marginTop: 12, marginBottom: -6, marginLeft: 16 },
});
