import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MapScreen } from "@/map/components/MapScreen";
import { parseMapParams } from "@/map/parseMapParams";

export default function MapRoute(): ReactElement {
  return <MapScreen {...parseMapParams(useLocalSearchParams())} />;
}
