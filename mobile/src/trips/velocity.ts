import { getBearingDeg, getDistanceM } from "@glannau/core/geo/distance";
import { SECOND_MS } from "@glannau/core/time/durations";

import type { Fix } from "@/services/location";

export const MPS_PER_KNOT = 1852 / 3600;
/** Below about one knot, a receiver's course is noise. */
const MIN_MOVING_SPEED_MPS = 0.5;
/** The shortest displacement that gives a usable course from positions that are each about 10 m out. */
const MIN_BASELINE_M = 50;

/** A fix with its velocity resolved. `courseDeg` is undefined if the user is not moving. */
export interface Motion extends Fix {
  speedMps: number;
}

type Velocity = Pick<Motion, "speedMps" | "courseDeg">;

function deriveVelocity(fix: Fix, recentFixes: readonly Fix[]): Velocity {
  const origin = recentFixes.findLast(
    (earlierFix) =>
      earlierFix.timestampMs < fix.timestampMs &&
      getDistanceM(earlierFix, fix) >=
        Math.max(MIN_BASELINE_M, earlierFix.accuracyM + fix.accuracyM),
  );
  if (origin === undefined) return { speedMps: 0 };

  const elapsedSeconds = (fix.timestampMs - origin.timestampMs) / SECOND_MS;
  return {
    speedMps: getDistanceM(origin, fix) / elapsedSeconds,
    courseDeg: getBearingDeg(origin, fix),
  };
}

/** Returns the last of `recentFixes` with the receiver's velocity or, failing that, a derived one. */
export function getMotion(recentFixes: readonly Fix[]): Motion | undefined {
  const fix = recentFixes.at(-1);
  if (fix === undefined) return undefined;

  const speedMps = fix.speedMps ?? deriveVelocity(fix, recentFixes).speedMps;
  if (speedMps < MIN_MOVING_SPEED_MPS) return { ...fix, speedMps, courseDeg: undefined };
  const courseDeg = fix.courseDeg ?? deriveVelocity(fix, recentFixes).courseDeg;
  return { ...fix, speedMps, courseDeg };
}
