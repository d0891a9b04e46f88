import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ZoneScreen } from "@/zones/components/ZoneScreen";

export default function ZoneRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ZoneScreen zoneId={id} />;
}
