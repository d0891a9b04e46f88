import type { Zone } from "@glannau/core/content/zone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useContentText } from "@/content/useContentText";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { ZoneDetail } from "@/zones/components/ZoneDetail";

import { useZoneSheetHeightFraction } from "../hooks/useMapPadding";

interface ZoneSheetProps {
  /** Undefined if a link names a zone that is not in the guide. */
  zone: Zone | undefined;
  onClose: () => void;
}

/** Zone Detail in a sheet with no backdrop, so that the map above it stays usable. */
export function ZoneSheet({ zone, onClose }: ZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const heightFraction = useZoneSheetHeightFraction();
  // The sheet is not modal, so a screen reader's focus does not move to it.
  useAnnouncement(
    zone ? `${getText(zone, "name")}. ${getText(zone, "rule")}` : t("map.zoneNotFound"),
  );
  return (
    <Sheet hasBackdrop={false} maxHeightFraction={heightFraction} onClose={onClose}>
      {zone ? (
        <ZoneDetail
          zone={zone}
          headerAction={
            <IconButton
              icon="close"
              label={t("common.close")}
              onPress={onClose}
              style={styles.closeButton}
            />
          }
        />
      ) : (
        <EmptyState
          icon="map-marker-question-outline"
          title={t("map.zoneNotFound")}
          message={t("common.notFound.message")}
          action={{ label: t("common.close"), onPress: onClose }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: "flex-start", marginHorizontal: -10 },
});
