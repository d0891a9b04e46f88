import type { DeviceRotation } from "@/services/motion";

const DEGREES_PER_RADIAN = 180 / Math.PI;
const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

/** Returns the angle from -180 up to 180 that equals `angleDeg`. */
export function normalizeAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  const pointCount = COMPASS_POINTS.length;
  const index = Math.round((normalizeAngleDeg(bearingDeg) / 360) * pointCount);
  return COMPASS_POINTS[(index + pointCount) % pointCount];
}

/**
 * Returns where the back of the phone points. Yaw is clockwise from the sensor's reference. It needs
 * all three angles, because alpha and gamma turn about the same axis when the phone is upright.
 */
export function getCameraDirection({ alphaRad, betaRad, gammaRad }: DeviceRotation): {
  yawDeg: number;
  pitchDeg: number;
} {
  const right = -Math.sin(gammaRad);
  const forward = Math.sin(betaRad) * Math.cos(gammaRad);
  const up = -Math.cos(betaRad) * Math.cos(gammaRad);
  return {
    yawDeg: normalizeAngleDeg((Math.atan2(right, forward) - alphaRad) * DEGREES_PER_RADIAN),
    pitchDeg: Math.asin(up) * DEGREES_PER_RADIAN,
  };
}
