import type { NearbyRecord } from "@glannau/core/reports/nearbyRecords";
import { useEffect, useState } from "react";

import { useLatestFix } from "@/location/locationStore";
import { logFailure } from "@/logging/logFailure";
import { useIsOnline } from "@/network/connectionStore";

import { fetchNearbyRecords, getNearbyRecordsPath } from "../fetchNearbyRecords";

/** Returns the centres' recent records near the user. Empty without a position, offline or on any failure. */
export function useNearbyRecords(speciesId: string): NearbyRecord[] {
  const fix = useLatestFix();
  const isOnline = useIsOnline();
  const [records, setRecords] = useState<NearbyRecord[]>([]);
  const path = fix && isOnline ? getNearbyRecordsPath(speciesId, fix) : undefined;

  useEffect(() => {
    if (path === undefined) return undefined;
    const controller = new AbortController();
    fetchNearbyRecords(path, controller.signal).then(setRecords, (error: unknown) => {
      if (controller.signal.aborted) return;
      logFailure("fetch nearby records", error);
      setRecords([]);
    });
    return () => controller.abort();
  }, [path]);

  return path === undefined ? [] : records;
}
