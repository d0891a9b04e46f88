import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SpeciesPictureScreen } from "@/wildlife/components/picture/SpeciesPictureScreen";

export default function SpeciesPictureRoute(): ReactElement {
  const { id, photoIndex } = useLocalSearchParams<{ id: string; photoIndex?: string }>();
  return (
    <SpeciesPictureScreen
      speciesId={id}
      photoIndex={photoIndex === undefined ? undefined : Number(photoIndex)}
    />
  );
}
