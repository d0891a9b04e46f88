import { useEffect } from "react";

import { useIsOnline } from "@/network/connectionStore";
import { usePreferences } from "@/preferences/preferencesStore";
import type { MapViewProps } from "@/services/mapView";
import { getServices } from "@/services/services";
import { useTheme } from "@/ui/theme";

import { prepareTileSets, useTileSet } from "../tileSets";

/** Returns the base to draw: the platform's when online, unless the user chose the bundled one. */
export function useMapBase(): Pick<MapViewProps, "base" | "tileDirectory"> {
  const { scheme } = useTheme();
  const isOnline = useIsOnline();
  const { baseMap } = usePreferences();
  const { status } = useTileSet(scheme);

  // Unpacked even when online, so that the tiles are ready when the signal drops.
  useEffect(() => void prepareTileSets(scheme), [scheme]);

  const { hasPlatformMap, tileStore } = getServices();
  if (hasPlatformMap && isOnline && baseMap === "automatic") return { base: "platform" };
  return {
    base: "bundled",
    tileDirectory: status === "ready" ? tileStore.getDirectory(scheme) : undefined,
  };
}
