import { DeviceMotion } from "expo-sensors";

import type { MotionService } from "@/services/motion";

const UPDATE_INTERVAL_MS = 16;

/** Attitude needs no permission. `DeviceMotion.requestPermissionsAsync` asks for activity recognition. */
export const nativeMotion: MotionService = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),

  watchRotation(listener) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android omits `rotation` until its rotation vector sensor has reported.
      if (!rotation) return;
      listener({ alphaRad: rotation.alpha, betaRad: rotation.beta, gammaRad: rotation.gamma });
    });
    return () => subscription.remove();
  },
};
