import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/ui/IconButton";
import { showToast } from "@/ui/toast";

import { useIsMotionAvailable, useMotionControl } from "../../hooks/useMotionControl";
import type { ViewerCommand } from "../../viewer/messages";

/** Switches motion control on and off. Renders nothing on a phone without the sensors. */
export function MotionButton({
  onCommand,
}: {
  onCommand: (command: ViewerCommand) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const isAvailable = useIsMotionAvailable();
  const [isOn, setIsOn] = useState(false);
  useMotionControl(isOn, onCommand);
  if (!isAvailable) return null;

  function handlePress(): void {
    if (!isOn) showToast(t("safari.viewer.motion.hint"), "info");
    setIsOn(!isOn);
  }

  return (
    <IconButton
      variant={isOn ? "primary" : "floating"}
      icon="screen-rotation"
      label={t(isOn ? "safari.viewer.motion.stop" : "safari.viewer.motion.start")}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: 48, height: 48 } });
