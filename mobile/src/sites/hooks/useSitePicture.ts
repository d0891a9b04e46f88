import type { Site } from "@glannau/core/content/site";
import { useState } from "react";
import { useTranslation } from "react-i18next";

interface SitePicture {
  imageProps: { illustrationId?: string; photo?: string; onPhotoError?: () => void };
  /** True if the picture shows a site of this kind, and not the site itself. */
  isExample: boolean;
  caption?: string;
}

/** Returns the site's first photo, or its illustration if there is no photo or it fails to load. */
export function useSitePicture({ id, illustrationId, photos, imageCredits }: Site): SitePicture {
  const { t } = useTranslation();
  const [failedPhoto, setFailedPhoto] = useState<string>();
  const photo = photos.at(0);

  if (photo !== undefined && photo !== failedPhoto) {
    return {
      imageProps: { photo, onPhotoError: () => setFailedPhoto(photo) },
      isExample: false,
      caption: photo in imageCredits ? t("common.photoCredit", imageCredits[photo]) : undefined,
    };
  }
  if (illustrationId === undefined) return { imageProps: {}, isExample: false };

  const isExample = illustrationId !== id;
  const caption = t(isExample ? "sites.detail.exampleIllustration" : "common.illustration");
  return { imageProps: { illustrationId }, isExample, caption };
}
