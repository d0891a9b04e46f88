import { Image } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";

import { bundledPanoramas } from "../../generated/panoramas";
import { isBundledPanorama } from "../../viewer/panoramaImages";

interface ScenePictureProps {
  imageUrl: string;
  style: StyleProp<ViewStyle>;
}

/** A decorative still of the panorama at `imageUrl`. */
export function ScenePicture({ imageUrl, style }: ScenePictureProps): ReactElement {
  const preview = bundledPanoramas.get(imageUrl)?.preview;
  if (preview === undefined) {
    const photo = isBundledPanorama(imageUrl) ? undefined : imageUrl;
    return <ContentImage photo={photo} fallbackIcon="rotate-360" style={style} />;
  }
  return (
    <View style={style}>
      <Image source={preview} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </View>
  );
}
