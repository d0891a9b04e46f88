import { getLocalizedText } from "@glannau/core/content/localizedText";
import type { Zone } from "@glannau/core/content/zone";

import { getLanguage, i18n } from "@/i18n/i18n";
import { logFailure } from "@/logging/logFailure";
import type { LocalNotification } from "@/services/notifications";
import { getServices } from "@/services/services";

type ZoneRelation = "inside" | "ahead";

function createZoneNotification(zones: readonly Zone[], relation: ZoneRelation): LocalNotification {
  const [zone] = zones;
  const [, ...otherTypes] = new Set(zones.map(({ type }) => type));
  const lines = [
    i18n.t(`zones.types.${zone.type}.action`),
    getLocalizedText(zone, "name", getLanguage()).text,
    ...otherTypes.map((type) =>
      i18n.t("alerts.additionalZone", {
        type: i18n.t(`zones.types.${type}.name`),
        action: i18n.t(`zones.types.${type}.action`),
      }),
    ),
  ];
  return {
    id: `zone-${zone.id}`,
    channelId: "zoneAlerts",
    title: i18n.t(`zones.types.${zone.type}.${relation}`),
    body: lines.join("\n"),
    path: `/zones/${zone.id}`,
  };
}

/**
 * Shows one notification that covers all of `zones` and opens the first. Returns the zones that the
 * user was told about: none if the notification is not permitted or fails.
 */
export async function notifyZones(zones: Zone[], relation: ZoneRelation): Promise<Zone[]> {
  if (zones.length === 0) return [];
  try {
    const isShown = await getServices().notifications.show(createZoneNotification(zones, relation));
    return isShown ? zones : [];
  } catch (error) {
    logFailure("show a zone notification", error);
    return [];
  }
}
