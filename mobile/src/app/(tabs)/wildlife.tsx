import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { WildlifeScreen } from "@/wildlife/components/WildlifeScreen";

export default function WildlifeRoute(): ReactElement {
  const { thisMonth } = useLocalSearchParams<{ thisMonth?: string }>();
  return <WildlifeScreen isThisMonth={thisMonth === "true"} />;
}
