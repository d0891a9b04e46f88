import type { Scene } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Grid } from "@/ui/Grid";
import { radii } from "@/ui/theme";
import { useColumnCount } from "@/ui/useLayout";

import { getImageUrl, isBundledPanorama, SCENE_VERSIONS } from "../../viewer/panoramaImages";
import { ScenePicture } from "./ScenePicture";

const MIN_COLUMN_WIDTH = 135;

interface ParagraphProps {
  scene: Scene;
  field: "nowText" | "changedText" | "reason";
  title: string;
}

function Paragraph({ scene, field, title }: ParagraphProps): ReactElement | null {
  const getText = useContentText();
  if (getText(scene, field) === "") return null;
  return (
    <View style={styles.paragraph}>
      <AppText role="heading" variant="name">
        {title}
      </AppText>
      <ContentText item={scene} field={field} variant="secondary" />
    </View>
  );
}

interface SceneExplanationProps {
  scene: Scene;
  /** Adds a still of each version above its paragraph, if the two fit side by side. */
  hasPictures?: boolean;
}

/** Compares the scene's two versions side by side, and gives the reason for the change. */
export function SceneExplanation({ scene, hasPictures }: SceneExplanationProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, SCENE_VERSIONS.length);
  return (
    <>
      <Grid columnCount={columnCount} gap={14}>
        {SCENE_VERSIONS.map((version) => (
          <View key={version} style={styles.version}>
            {hasPictures && columnCount > 1 && (
              <ScenePicture imageUrl={getImageUrl(scene, version)} style={styles.picture} />
            )}
            <Paragraph
              scene={scene}
              field={`${version}Text`}
              title={t(`safari.scene.versions.${version}`)}
            />
          </View>
        ))}
      </Grid>
      <Paragraph scene={scene} field="reason" title={t("safari.scene.reason")} />
      {isBundledPanorama(scene.changedImageUrl) && (
        <Banner icon="palette-outline" message={t("safari.scene.disclaimer")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: 2 },
  version: { gap: 8 },
  picture: { aspectRatio: 1, overflow: "hidden", borderRadius: radii.button },
});
