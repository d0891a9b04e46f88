import type { LatLon } from "@glannau/core/geo/geometry";
import { type ComponentProps, type ReactElement, useEffect, useEffectEvent } from "react";

import { CoastMap } from "@/basemap/components/CoastMap";
import { useLatestFix } from "@/location/locationStore";

interface UserPositionMapProps extends Omit<ComponentProps<typeof CoastMap>, "userPosition"> {
  onFix: (fix: LatLon) => void;
}

/** A `CoastMap` with the user's marker. It is the only part of the Map tab that re-renders on a fix. */
export function UserPositionMap({ onFix, ...mapProps }: UserPositionMapProps): ReactElement {
  const fix = useLatestFix();
  const notifyFix = useEffectEvent(onFix);
  useEffect(() => {
    if (fix) notifyFix(fix);
  }, [fix]);

  return <CoastMap {...mapProps} userPosition={fix && { point: { lat: fix.lat, lon: fix.lon } }} />;
}
