import type { LatLon } from "@glannau/core/geo/geometry";
import {
  type NearbyRecord,
  nearbyRecordsResponseSchema,
} from "@glannau/core/reports/nearbyRecords";

import { requestJson } from "@/network/apiClient";

const REQUEST_TIMEOUT_MS = 10_000;

/** In Wales, 0.01° is 1.1 km of latitude and 0.7 km of longitude. */
const COORDINATE_DECIMAL_COUNT = 2;

/** Returns the request path for records near `point`, which it rounds to about 1 km for privacy. */
export function getNearbyRecordsPath(speciesId: string, point: LatLon): string {
  const lat = point.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lon = point.lon.toFixed(COORDINATE_DECIMAL_COUNT);
  return `/records?${new URLSearchParams({ speciesId, lat, lon }).toString()}`;
}

export async function fetchNearbyRecords(
  path: string,
  signal: AbortSignal,
): Promise<NearbyRecord[]> {
  const response = await requestJson(
    { path, signal, timeoutMs: REQUEST_TIMEOUT_MS },
    nearbyRecordsResponseSchema,
  );
  return response.records;
}
