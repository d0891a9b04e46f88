import type { ReactElement } from "react";
import { Platform } from "react-native";
import { UrlTile } from "react-native-maps";

import { MAX_TILE_ZOOM, TILE_SIZE_PX } from "@/services/tileStore";

/**
 * Draws the unpacked tiles in `directory` through `UrlTile`'s cache, because `LocalTile` cannot
 * enlarge a lower zoom. In `offlineMode` the template is required but never requested.
 */
export function BasemapTiles({ directory }: { directory: string }): ReactElement {
  return (
    <UrlTile
      urlTemplate={`${directory}/{z}/{x}/{y}`}
      tileCachePath={directory}
      offlineMode
      tileSize={TILE_SIZE_PX}
      maximumNativeZ={MAX_TILE_ZOOM}
      shouldReplaceMapContent={Platform.OS === "ios"}
      // Android ignores a polygon's zIndex, so the tiles go below its default of 0.
      zIndex={-1}
    />
  );
}
