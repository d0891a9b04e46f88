import { toLatLon } from "@glannau/core/geo/coordinates";
import { getBearingDeg, getDestination, getDistanceM } from "@glannau/core/geo/distance";
import type { Coordinate } from "@glannau/core/geo/geometry";

import type { SimulatedPosition } from "./deviceState";

/** 3.5 knots. */
const SPEED_MPS = 1.8;
const ACCURACY_M = 6;

/** From Martin's Haven, anticlockwise round Skomer and back. It enters zones on purpose. */
// prettier-ignore
const WAYPOINTS: Coordinate[] = [
  [-5.2447, 51.7373], [-5.2442, 51.74], [-5.2533, 51.741], [-5.2633, 51.74], [-5.275, 51.7391],
  [-5.2792, 51.7388], [-5.2792, 51.7418], [-5.2883, 51.7433], [-5.2983, 51.7475],
  [-5.3042, 51.7473], [-5.3175, 51.74], [-5.3175, 51.7365], [-5.3121, 51.733], [-5.31, 51.731],
  [-5.3, 51.728], [-5.2908, 51.726], [-5.2833, 51.729], [-5.27, 51.7295], [-5.2592, 51.733],
  [-5.2579, 51.7385], [-5.2542, 51.7408], [-5.2442, 51.74], [-5.2447, 51.7373],
];

/** Returns the paddler's position `elapsedSeconds` after launching, or undefined after landing. */
export function getPaddlePosition(elapsedSeconds: number): SimulatedPosition | undefined {
  let remainingM = elapsedSeconds * SPEED_MPS;
  for (let index = 1; index < WAYPOINTS.length; index++) {
    const from = toLatLon(WAYPOINTS[index - 1]);
    const to = toLatLon(WAYPOINTS[index]);
    const legLengthM = getDistanceM(from, to);
    if (remainingM <= legLengthM) {
      const courseDeg = getBearingDeg(from, to);
      const point = getDestination(from, remainingM, courseDeg);
      return { ...point, accuracyM: ACCURACY_M, speedMps: SPEED_MPS, courseDeg };
    }
    remainingM -= legLengthM;
  }
  return undefined;
}
