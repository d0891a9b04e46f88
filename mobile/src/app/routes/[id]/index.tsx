import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RouteDetailScreen } from "@/safari/components/routes/RouteDetailScreen";

export default function RouteDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteDetailScreen routeId={id} />;
}
