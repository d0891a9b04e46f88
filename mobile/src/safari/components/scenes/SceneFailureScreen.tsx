import type { Scene } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContentText } from "@/content/useContentText";
import { Banner } from "@/ui/Banner";
import { NavigationHeader } from "@/ui/Header";
import { ScrollScreen } from "@/ui/Screen";
import { radii } from "@/ui/theme";

import { getImageUrl } from "../../viewer/panoramaImages";
import type { ViewerFailure } from "../../viewer/viewerState";
import { SceneCredit } from "./SceneCredit";
import { SceneExplanation } from "./SceneExplanation";
import { ScenePicture } from "./ScenePicture";
import { VersionToggle, type VersionToggleProps } from "./VersionToggle";

interface SceneFailureScreenProps extends VersionToggleProps {
  scene: Scene;
  failure: ViewerFailure;
  onRetry: () => void;
}

/** Replaces the viewer with still pictures, so that the comparison remains available. */
export function SceneFailureScreen({
  scene,
  failure,
  onRetry,
  version,
  onVersionChange,
}: SceneFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  return (
    <ScrollScreen header={<NavigationHeader title={getText(scene, "label")} />}>
      <Banner
        icon={failure === "downloadFailed" ? "cloud-off-outline" : "alert-circle-outline"}
        tone="error"
        message={t(`safari.viewer.failures.${failure}`)}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
      <View style={styles.figure}>
        <ScenePicture imageUrl={getImageUrl(scene, version)} style={styles.picture} />
        <SceneCredit scene={scene} version={version} />
      </View>
      <VersionToggle version={version} onVersionChange={onVersionChange} />
      <SceneExplanation scene={scene} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 6 },
  picture: { aspectRatio: 1, overflow: "hidden", borderRadius: radii.card },
});
