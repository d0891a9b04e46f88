import type { SafariRegion } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { illustrations } from "@/content/illustrations.generated";

const DEFAULT_ILLUSTRATION_ID = "coast";

interface RegionPictureProps {
  region: SafariRegion;
  style: StyleProp<ViewStyle>;
}

export function RegionPicture({ region, style }: RegionPictureProps): ReactElement {
  const illustrationId = illustrations.has(region.id) ? region.id : DEFAULT_ILLUSTRATION_ID;
  return <ContentImage illustrationId={illustrationId} style={style} />;
}
