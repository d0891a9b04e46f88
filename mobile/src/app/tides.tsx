import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TidesScreen } from "@/tides/components/TidesScreen";

export default function TidesRoute(): ReactElement {
  const { portId, date } = useLocalSearchParams<{ portId?: string; date?: string }>();
  return <TidesScreen key={`${portId} ${date}`} linkedPortId={portId} linkedDate={date} />;
}
