import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SiteDetailScreen } from "@/sites/components/detail/SiteDetailScreen";

export default function SiteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SiteDetailScreen siteId={id} />;
}
