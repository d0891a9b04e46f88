import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SceneScreen } from "@/safari/components/scenes/SceneScreen";

export default function SceneRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SceneScreen sceneId={id} />;
}
