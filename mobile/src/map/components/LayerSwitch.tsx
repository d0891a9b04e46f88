import type { ReactElement, ReactNode } from "react";

import { SwitchRow } from "@/ui/ListRow";
import { runUserAction } from "@/ui/toast";

import { type MapLayer, setLayerVisibility, useHiddenLayers } from "../mapLayersStore";

interface LayerSwitchProps {
  layer: MapLayer;
  title: string;
  subtitle?: string;
  /** The layer's symbol on the map. */
  leading?: ReactNode;
}

export function LayerSwitch({ layer, ...rowProps }: LayerSwitchProps): ReactElement {
  const hiddenLayers = useHiddenLayers();
  return (
    <SwitchRow
      {...rowProps}
      isOn={!hiddenLayers.includes(layer)}
      onChange={(isOn) => runUserAction("store the map layers", setLayerVisibility(layer, isOn))}
    />
  );
}
