import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";

interface SpeciesImageProps {
  species: Species;
  style: StyleProp<ViewStyle>;
}

/** The picture on a card: an editor's first photograph, or else the illustration. */
export function SpeciesImage({ species, style }: SpeciesImageProps): ReactElement {
  return <ContentImage illustrationId={species.id} photo={species.photos.at(0)} style={style} />;
}
