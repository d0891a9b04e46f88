import type { Code } from "@glannau/core/content/code";
import type { Zone } from "@glannau/core/content/zone";

/** Returns true if `zone` links to `code`, or `code` names `zone` by type or id. */
export function isCodeRelated(code: Code, zone: Zone): boolean {
  return (
    zone.codeId === code.id || code.zoneTypes.includes(zone.type) || code.zoneIds.includes(zone.id)
  );
}
