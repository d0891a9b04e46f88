import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FollowRouteScreen } from "@/safari/components/follow/FollowRouteScreen";

export default function FollowRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FollowRouteScreen routeId={id} />;
}
