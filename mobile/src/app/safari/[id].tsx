import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RegionScreen } from "@/safari/components/regions/RegionScreen";

export default function RegionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RegionScreen regionId={id} />;
}
