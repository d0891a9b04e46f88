import type { MotionService } from "@/services/motion";

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Reads the browser's orientation events, which the Sensors panel of DevTools can simulate. */
export const standInMotion: MotionService = {
  isAvailable: async () => "DeviceOrientationEvent" in window,

  watchRotation(listener) {
    function handleOrientation({ alpha, beta, gamma }: DeviceOrientationEvent): void {
      if (alpha === null || beta === null || gamma === null) return;
      listener({
        alphaRad: alpha * RADIANS_PER_DEGREE,
        betaRad: beta * RADIANS_PER_DEGREE,
        gammaRad: gamma * RADIANS_PER_DEGREE,
      });
    }
    window.addEventListener("deviceorientation", handleOrientation);
    return () => window.removeEventListener("deviceorientation", handleOrientation);
  },
};
