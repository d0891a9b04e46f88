import { DeviceMotion } from "expo-sensors";

import type { MotionService } from "@/services/motion";

/** Android emits once more than this many whole milliseconds have passed, so 16 would skip frames. */
const UPDATE_INTERVAL_MS = 15;

/** Attitude needs no permission. `DeviceMotion.requestPermissionsAsync` asks for activity recognition. */
export const nativeMotion: MotionService = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),

  watchRotation(listener) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    let firstTimestamp: number | undefined;
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android omits `rotation` until its rotation vector sensor has reported.
      if (!rotation) return;
      // It also repeats the previous subscription's last rotation until the sensor reports again.
      firstTimestamp ??= rotation.timestamp;
      if (rotation.timestamp === firstTimestamp) return;
      listener({ alphaRad: rotation.alpha, betaRad: rotation.beta, gammaRad: rotation.gamma });
    });
    return () => subscription.remove();
  },
};
