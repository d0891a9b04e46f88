import type { Scene } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";

import { getImageUrl, isBundledPanorama, type SceneVersion } from "../../viewer/panoramaImages";

interface SceneCreditProps {
  scene: Scene;
  version: SceneVersion;
  maxFontSizeMultiplier?: number;
}

export function SceneCredit({
  scene,
  version,
  maxFontSizeMultiplier,
}: SceneCreditProps): ReactElement {
  const { t } = useTranslation();
  const imageUrl = getImageUrl(scene, version);
  const credit = scene.imageCredits[imageUrl];
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontSizeMultiplier}>
      {isBundledPanorama(imageUrl) && t("safari.scene.impression")}
      {credit && t("safari.scene.credit", credit)}
    </AppText>
  );
}
