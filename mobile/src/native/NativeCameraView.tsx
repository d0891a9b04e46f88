import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { CameraViewProps } from "@/services/cameraView";

export function NativeCameraView({ ref, zoom, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (picture === undefined) throw new Error("takePhoto was called without a mounted camera");
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      // A flash disturbs wildlife.
      flash="off"
      zoom={zoom}
      // The app is locked to portrait, so iOS would otherwise save a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
