import { Asset } from "expo-asset";
import { type ReactElement, useImperativeHandle } from "react";

import { illustrations } from "@/content/illustrations.generated";
import type { CameraViewProps } from "@/services/cameraView";

const SCENE_ILLUSTRATION_ID = "grey-seal";
const MAX_ZOOM_FACTOR = 8;

function getSceneUri(): string {
  const illustration = illustrations.get(SCENE_ILLUSTRATION_ID);
  if (illustration === undefined) throw new Error(`No illustration "${SCENE_ILLUSTRATION_ID}"`);
  return Asset.fromModule(illustration).uri;
}

/** Shows an illustration as the camera's preview, and returns it as each photo. */
export function StandInCameraView({ ref, zoom, onReady, onError }: CameraViewProps): ReactElement {
  const uri = getSceneUri();
  useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));
  return (
    <img
      alt=""
      src={uri}
      onLoad={onReady}
      onError={() => onError(new Error(`Failed to load ${uri}`))}
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: "cover",
        transform: `scale(${MAX_ZOOM_FACTOR ** zoom})`,
      }}
    />
  );
}
