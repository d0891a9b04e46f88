import type { Code } from "@glannau/core/content/code";
import { type Zone, ZONE_TYPES, type ZoneType } from "@glannau/core/content/zone";

import { isCodeRelated } from "@/zones/isCodeRelated";

interface ZoneGroup {
  type: ZoneType;
  zones: Zone[];
}

/** Returns the zones that link to `code` or that it names by type or id, in non-empty groups by type. */
export function groupRelatedZones(code: Code, zones: readonly Zone[]): ZoneGroup[] {
  const relatedZones = zones.filter((zone) => isCodeRelated(code, zone));
  return ZONE_TYPES.map((type) => ({
    type,
    zones: relatedZones.filter((zone) => zone.type === type),
  })).filter((group) => group.zones.length > 0);
}
