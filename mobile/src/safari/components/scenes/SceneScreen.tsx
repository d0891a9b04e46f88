import type { Scene } from "@glannau/core/content/safari";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { getServices } from "@/services/services";
import type { WebViewHandle } from "@/services/webView";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { createThemedStyles } from "@/ui/theme";

import { VIEWER_PAGE_HTML } from "../../generated/viewerPage";
import { usePanoramaViewer } from "../../hooks/usePanoramaViewer";
import type { ViewerCommand, ViewerEvent } from "../../viewer/messages";
import { getImageUrl, type SceneVersion } from "../../viewer/panoramaImages";
import { RegionGuard } from "../RegionGuard";
import { SceneFailureScreen } from "./SceneFailureScreen";
import { ScenePanel } from "./ScenePanel";
import { ScenePlaceholder } from "./ScenePlaceholder";
import { ViewerControls } from "./ViewerControls";

function SceneViewer({ scene }: { scene: Scene }): ReactElement {
  const styles = useStyles();
  const getText = useContentText();
  const isFocused = useIsFocused();
  const { WebView } = getServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [version, setVersion] = useState<SceneVersion>("now");
  const imageUrl = getImageUrl(scene, version);
  const sceneProps = { scene, version, onVersionChange: setVersion };

  function sendCommand(command: ViewerCommand): void {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }
  const [state, dispatch] = usePanoramaViewer(imageUrl, scene.initialYawDeg, sendCommand);

  if (state.failure) {
    return (
      <SceneFailureScreen
        {...sceneProps}
        failure={state.failure}
        onRetry={() => dispatch({ type: "retried" })}
      />
    );
  }

  const hasPanorama = state.shownImageUrl !== undefined;
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="dark" />}
      <View
        accessible
        role="img"
        aria-label={`${getText(scene, "label")}. ${getText(scene, `${version}Text`)}`}
        style={StyleSheet.absoluteFill}
      >
        <WebView
          key={state.restartCount}
          ref={webViewRef}
          html={VIEWER_PAGE_HTML}
          onMessage={(message) => dispatch(JSON.parse(message) as ViewerEvent)}
          onProcessTerminate={() => dispatch({ type: "processTerminated" })}
        />
      </View>
      {!hasPanorama && <ScenePlaceholder imageUrl={imageUrl} />}
      <ViewerControls imageUrl={imageUrl} state={state} onCommand={sendCommand} />
      <ScenePanel {...sceneProps} />
    </View>
  );
}

export function SceneScreen({ sceneId }: { sceneId: string }): ReactElement {
  const scene = useContentItem("scenes", sceneId);
  if (scene === undefined) return <NotFoundScreen />;
  return (
    <RegionGuard regionId={scene.regionId}>
      <SceneViewer key={scene.id} scene={scene} />
    </RegionGuard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
