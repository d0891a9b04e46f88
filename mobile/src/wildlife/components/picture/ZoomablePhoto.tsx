import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMediaUri } from "@/content/useMediaUri";
import { EmptyState } from "@/ui/EmptyState";

import { ZoomableView } from "./ZoomableView";

interface ZoomablePhotoProps {
  /** The media path of an editor's photograph. */
  photo: string;
  label: string;
}

/** Shows a photograph uncropped, at the aspect ratio that it reports once loaded. */
export function ZoomablePhoto({ photo, label }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const uri = useMediaUri(photo);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t("wildlife.picture.photoFailed.title")}
        message={t("wildlife.picture.photoFailed.message")}
        action={{ label: t("common.retry"), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <ZoomableView
      aspectRatio={aspectRatio}
      renderPicture={(size) => (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasFailed(true)}
          style={size}
        />
      )}
    />
  );
}
