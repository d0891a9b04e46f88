import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { getServices } from "@/services/services";

import type { ReportPhoto } from "../report";

interface LocalPhotoProps {
  photo: ReportPhoto;
  contentFit?: ImageContentFit;
}

/** One of the user's photos, filling its parent. If the file is missing, the parent shows through. */
export function LocalPhoto({ photo, contentFit = "cover" }: LocalPhotoProps): ReactElement {
  return (
    <Image
      source={{ uri: getServices().files.getUri(photo.localUri) }}
      recyclingKey={photo.photoId}
      // A copy in the disk cache would outlive the deletion of its report.
      cachePolicy="memory"
      accessible={false}
      accessibilityLabel=""
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
