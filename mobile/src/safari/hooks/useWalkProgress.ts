import type { Route } from "@glannau/core/content/safari";
import { useState } from "react";

import type { Fix } from "@/services/location";

import { getRouteProgress, type RouteProgress } from "../routeProgress";

/** Returns the progress along `route` at `fix`, given the progress at the fixes before it. */
export function useWalkProgress(route: Route, fix: Fix | undefined): RouteProgress | undefined {
  const [latest, setLatest] = useState<{ timestampMs: number; progress: RouteProgress }>();
  if (fix === undefined) return undefined;
  if (fix.timestampMs === latest?.timestampMs) return latest.progress;

  const progress = getRouteProgress(route, fix, latest?.progress);
  setLatest({ timestampMs: fix.timestampMs, progress });
  return progress;
}
