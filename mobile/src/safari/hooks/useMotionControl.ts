import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { runInBackground } from "@/logging/logFailure";
import { getServices } from "@/services/services";

import { getCameraDirection, normalizeAngleDeg } from "../viewer/directions";
import type { ViewerCommand } from "../viewer/messages";

export function useIsMotionAvailable(): boolean {
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    runInBackground(
      "check the motion sensors",
      getServices().motion.isAvailable().then(setIsAvailable),
    );
  }, []);
  return isAvailable;
}

/** Turns the view with the phone while `isEnabled`. Yaw is relative, so enabling it keeps the heading. */
export function useMotionControl(
  isEnabled: boolean,
  sendCommand: (command: ViewerCommand) => void,
): void {
  const isFocused = useIsFocused();
  const sendMotion = useEffectEvent(sendCommand);

  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    let previousYawDeg: number | undefined;
    return getServices().motion.watchRotation((rotation) => {
      const { yawDeg, pitchDeg } = getCameraDirection(rotation);
      const yawDeltaDeg = normalizeAngleDeg(yawDeg - (previousYawDeg ?? yawDeg));
      previousYawDeg = yawDeg;
      sendMotion({ type: "followMotion", yawDeltaDeg, pitchDeg });
    });
  }, [isEnabled, isFocused]);
}
