import type { LocationObject } from "expo-location";
import { Platform } from "react-native";

import type { Fix } from "@/services/location";

/** Accepts a fix that Android delivers slightly before its interval. */
const MIN_INTERVAL_FRACTION = 0.8;

/** iOS reports an unknown measurement as negative, and Android as 0. */
function getKnownValue(value: number | null): number | undefined {
  if (value === null || value < 0) return undefined;
  return value === 0 && Platform.OS === "android" ? undefined : value;
}

/** Returns undefined for a location without an accuracy, which marks its position as invalid. */
export function toFix({ coords, timestamp }: LocationObject): Fix | undefined {
  const accuracyM = getKnownValue(coords.accuracy);
  if (accuracyM === undefined) return undefined;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM,
    timestampMs: timestamp,
    speedMps: getKnownValue(coords.speed),
    courseDeg: getKnownValue(coords.heading),
  };
}

/**
 * Returns a converter that keeps about one fix per `intervalMs`, because iOS ignores `timeInterval`
 * and delivers one a second. A fix that halves the error is always kept.
 */
export function createFixSampler(intervalMs: number): (locations: LocationObject[]) => Fix[] {
  let previousFix: Fix | undefined;

  function isRedundant(fix: Fix): boolean {
    return (
      previousFix !== undefined &&
      Math.abs(fix.timestampMs - previousFix.timestampMs) < intervalMs * MIN_INTERVAL_FRACTION &&
      fix.accuracyM > previousFix.accuracyM / 2
    );
  }

  return (locations) =>
    locations.flatMap((location) => {
      const fix = toFix(location);
      if (fix === undefined || isRedundant(fix)) return [];
      previousFix = fix;
      return [fix];
    });
}
