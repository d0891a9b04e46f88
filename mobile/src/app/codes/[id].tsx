import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CodeScreen } from "@/codes/components/CodeScreen";

export default function CodeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CodeScreen codeId={id} />;
}
