import { Image, type ImageContentPosition } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { illustrations } from "../illustrations.generated";

/** The app's signature picture. It fills its parent, cropped towards `position`. */
export function CoastPicture({
  position = "center",
}: {
  position?: ImageContentPosition;
}): ReactElement {
  return (
    <Image
      source={illustrations.get("coast")}
      accessibilityLabel=""
      contentFit="cover"
      contentPosition={position}
      style={StyleSheet.absoluteFill}
    />
  );
}
