import { ZONE_TYPES, type ZoneType } from "@glannau/core/content/zone";
import { useSnapshot } from "valtio";
import { z } from "zod";

import { createPersistentStore } from "@/storage/persistentStore";

export const MARKER_LAYERS = ["archaeology", "geology", "routes", "reports"] as const;

/** A zone is drawn only if both `zones` and the layer of its type are visible. */
const MAP_LAYERS = ["zones", ...ZONE_TYPES, ...MARKER_LAYERS] as const;

export type MarkerLayer = (typeof MARKER_LAYERS)[number];
export type MapLayer = (typeof MAP_LAYERS)[number];

// Storing the hidden layers makes a layer from a later release visible by default.
const store = createPersistentStore(
  "mapLayers",
  z.object({ hiddenLayers: z.array(z.enum(MAP_LAYERS)).default([]) }),
);

export const loadMapLayers = store.load;
export const resetMapLayers = store.reset;

export function useHiddenLayers(): readonly MapLayer[] {
  return useSnapshot(store.state).hiddenLayers;
}

export function setLayerVisibility(layer: MapLayer, isVisible: boolean): Promise<void> {
  const otherLayers = store.state.hiddenLayers.filter((hiddenLayer) => hiddenLayer !== layer);
  return store.update({ hiddenLayers: isVisible ? otherLayers : [...otherLayers, layer] });
}

export function isZoneTypeVisible(type: ZoneType, hiddenLayers: readonly MapLayer[]): boolean {
  return !hiddenLayers.includes("zones") && !hiddenLayers.includes(type);
}
