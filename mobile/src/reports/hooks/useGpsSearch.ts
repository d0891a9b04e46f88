import { useEffect, useEffectEvent, useState } from "react";

import { ensureLocationAccess } from "@/location/ensureLocationAccess";
import { isLocationAvailable, useLocationPermission } from "@/location/locationStore";
import type { Fix, LocationPermission } from "@/services/location";
import { runUserAction } from "@/ui/toast";

import { searchForPosition } from "../form/gpsSearch";
import type { ReportFormState } from "./useReportForm";

type SearchStatus = "idle" | "searching" | "timedOut";

export interface GpsSearch {
  /** `idle` once there is a fix, although more accurate ones may still replace it. */
  status: SearchStatus | "unavailable";
  startSearch: () => void;
  stopSearch: () => void;
}

function getStatus(status: SearchStatus, permission: LocationPermission): GpsSearch["status"] {
  if (status === "idle" || isLocationAvailable(permission)) return status;
  return permission.access === "undetermined" ? "idle" : "unavailable";
}

/** Fills in the form's position from GPS: at once if `isAutomatic`, and otherwise on `startSearch`. */
export function useGpsSearch(form: ReportFormState, isAutomatic: boolean): GpsSearch {
  const permission = useLocationPermission();
  // Each new object starts a new search.
  const [search, setSearch] = useState<{ isAutomatic: boolean } | undefined>(
    isAutomatic ? { isAutomatic } : undefined,
  );
  const [status, setStatus] = useState<SearchStatus>(isAutomatic ? "searching" : "idle");

  const applyFix = useEffectEvent(({ lat, lon, accuracyM }: Fix) => {
    const setValues = search?.isAutomatic ? form.prefillValues : form.changeValues;
    setValues({ lat, lon, accuracyM });
    setStatus("idle");
  });
  useEffect(() => search && searchForPosition(applyFix, () => setStatus("timedOut")), [search]);

  return {
    status: getStatus(status, permission),
    startSearch() {
      setSearch({ isAutomatic: false });
      setStatus("searching");
      runUserAction("request location access", ensureLocationAccess());
    },
    stopSearch() {
      setSearch(undefined);
      setStatus("idle");
    },
  };
}
