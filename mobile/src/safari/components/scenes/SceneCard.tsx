import type { Scene } from "@glannau/core/content/safari";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { PressableCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";

import { getImageUrl, SCENE_VERSIONS } from "../../viewer/panoramaImages";
import { SceneCredit } from "./SceneCredit";
import { SceneLabel } from "./SceneLabel";
import { ScenePicture } from "./ScenePicture";

export function SceneCard({ scene }: { scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  return (
    <PressableCard
      label={t("safari.scene.label", { name: getText(scene, "label") })}
      onPress={() => router.push(`/scenes/${scene.id}`)}
    >
      <View style={styles.pictures}>
        {SCENE_VERSIONS.map((version) => (
          <View key={version} style={styles.fill}>
            <ScenePicture imageUrl={getImageUrl(scene, version)} style={styles.picture} />
            <View style={styles.label}>
              <SceneLabel label={t(`safari.scene.versions.${version}`)} />
            </View>
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <View style={styles.fill}>
          <ContentText item={scene} field="label" variant="name" />
          <SceneCredit scene={scene} version="changed" />
        </View>
        <Icon name="rotate-360" size={26} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pictures: { flexDirection: "row", gap: 2 },
  picture: { aspectRatio: 1 },
  label: { position: "absolute", top: 8, left: 8 },
  footer: { flexDirection: "row", alignItems: "center", gap: 8, padding: 14 },
});
