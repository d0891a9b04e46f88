import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SpeciesDetailScreen } from "@/wildlife/components/detail/SpeciesDetailScreen";

export default function SpeciesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SpeciesDetailScreen speciesId={id} />;
}
