import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { logFailure } from "@/logging/logFailure";
import type { CameraHandle } from "@/services/cameraView";
import { getServices } from "@/services/services";
import { EmptyState } from "@/ui/EmptyState";
import { SCREEN_MARGIN } from "@/ui/theme";
import { darkTheme } from "@/ui/themeColors";

import { FullScreenModal } from "../FullScreenModal";
import { CameraControls, ZOOM_LEVELS } from "./CameraControls";

interface CameraModalProps {
  onCapture: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = getServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<"busy" | "ready" | "failed">("busy");
  const [zoomIndex, setZoomIndex] = useState(0);

  function handleError(error: unknown): void {
    logFailure("use the camera", error);
    setStatus("failed");
  }

  function takePhoto(): void {
    setStatus("busy");
    cameraRef.current?.takePhoto().then(onCapture, handleError);
  }

  const controls = (
    <CameraControls
      isReady={status === "ready"}
      zoomIndex={zoomIndex}
      onZoomIndexChange={setZoomIndex}
      onShutterPress={takePhoto}
    />
  );

  return (
    <FullScreenModal
      title={t("reports.photos.camera")}
      onClose={onClose}
      footer={status !== "failed" && controls}
    >
      {status === "failed" ? (
        <ScrollView contentContainerStyle={styles.failure}>
          <EmptyState
            icon="camera-off-outline"
            title={t("reports.camera.failedTitle")}
            message={t("reports.camera.failedMessage")}
            action={{ label: t("common.retry"), onPress: () => setStatus("busy") }}
          />
        </ScrollView>
      ) : (
        <View style={styles.viewfinder}>
          <CameraView
            ref={cameraRef}
            zoom={ZOOM_LEVELS[zoomIndex]}
            onReady={() => setStatus("ready")}
            onError={handleError}
          />
        </View>
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: "hidden", backgroundColor: darkTheme.colors.background },
  failure: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
