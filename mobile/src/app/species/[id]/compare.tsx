import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ComparisonScreen } from "@/wildlife/components/compare/ComparisonScreen";

export default function ComparisonRoute(): ReactElement {
  const { id, otherId } = useLocalSearchParams<{ id: string; otherId?: string }>();
  return <ComparisonScreen speciesId={id} otherSpeciesId={otherId} />;
}
