import type { Unsubscribe } from "./subscription";

/** The phone's attitude, as successive rotations about its own z, x and y axes. */
export interface DeviceRotation {
  alphaRad: number;
  betaRad: number;
  gammaRad: number;
}

export interface MotionService {
  isAvailable(): Promise<boolean>;
  /** Calls `listener` about once a frame. */
  watchRotation(listener: (rotation: DeviceRotation) => void): Unsubscribe;
}
