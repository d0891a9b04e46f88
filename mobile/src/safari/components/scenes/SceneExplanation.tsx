import type { Scene } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";

import { isBundledPanorama } from "../../viewer/panoramaImages";

const PARAGRAPHS = [
  { field: "nowText", titleKey: "safari.scene.versions.now" },
  { field: "changedText", titleKey: "safari.scene.versions.changed" },
  { field: "reason", titleKey: "safari.scene.reason" },
] as const;

export function SceneExplanation({ scene }: { scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  return (
    <>
      {PARAGRAPHS.filter(({ field }) => getText(scene, field) !== "").map(({ field, titleKey }) => (
        <View key={field}>
          <AppText role="heading" variant="bodyStrong" color="primary">
            {t(titleKey)}
          </AppText>
          <ContentText item={scene} field={field} />
        </View>
      ))}
      {isBundledPanorama(scene.changedImageUrl) && (
        <Banner icon="palette-outline" message={t("safari.scene.disclaimer")} />
      )}
    </>
  );
}
