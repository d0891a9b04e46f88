import { getLondonDate } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useContent } from "@/content/contentStore";
import { isLocationAvailable, useLocationPermission } from "@/location/locationStore";
import { useNow } from "@/ui/useNow";

import { findCurrentZones } from "../alertRules";
import { isFixRecent } from "../fixQuality";
import { useRecentFixes } from "../visitStore";
import { CurrentZoneCard } from "./CurrentZoneCard";

interface CurrentZoneBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Shows the smallest in-season zone that the user is in, whatever the alert switches say. */
export function CurrentZoneBanner({ style }: CurrentZoneBannerProps): ReactElement | null {
  const { zones } = useContent();
  const now = useNow();
  const permission = useLocationPermission();
  const fix = useRecentFixes().at(-1);
  if (!isLocationAvailable(permission) || !fix || !isFixRecent(fix, now)) return null;

  const zone = findCurrentZones(zones, fix, getLondonDate(now)).at(0);
  return zone ? <CurrentZoneCard zone={zone} style={style} /> : null;
}
