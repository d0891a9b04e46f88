import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PermissionBanner } from "@/alerts/components/PermissionBanner";
import { TripButton } from "@/trips/components/TripButton";
import { IconButton } from "@/ui/IconButton";

import { PlanningDateButton } from "./PlanningDateButton";

/** The Apple and Google logos, and the basemap's credit, must stay visible below the buttons. */
const ATTRIBUTION_HEIGHT = 34;

interface MapControlsProps {
  /** Leaves only the top row, while a zone's sheet covers most of the map. */
  isCollapsed: boolean;
  onOpenLayers: () => void;
  onOpenZoneList: () => void;
  onLocate: () => void;
}

export function MapControls({
  isCollapsed,
  onOpenLayers,
  onOpenZoneList,
  onLocate,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <View style={styles.row}>
        <PlanningDateButton />
        <IconButton
          variant="floating"
          icon="layers-outline"
          label={t("map.layers.title")}
          onPress={onOpenLayers}
        />
      </View>
      {!isCollapsed && (
        <>
          <PermissionBanner isCompact />
          <View style={[styles.row, styles.bottomRow]}>
            <View style={styles.tripButton}>
              <TripButton />
            </View>
            <View style={styles.buttonGroup}>
              <IconButton
                variant="floating"
                icon="format-list-bulleted"
                label={t("map.inView.title")}
                onPress={onOpenZoneList}
              />
              <IconButton
                variant="floating"
                icon="crosshairs-gps"
                label={t("map.locate.label")}
                onPress={onLocate}
              />
            </View>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The controls precede the markers in reading order, so they need a zIndex to draw above the map.
  overlay: {
    position: "absolute",
    zIndex: 1,
    right: 16,
    bottom: ATTRIBUTION_HEIGHT,
    left: 16,
    gap: 10,
    paddingTop: 10,
    pointerEvents: "box-none",
  },
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: 10,
    pointerEvents: "box-none",
  },
  bottomRow: { gap: 8, alignItems: "flex-end", marginTop: "auto" },
  tripButton: { flexShrink: 1 },
  // Stacks its buttons where the trip button leaves room for only one.
  buttonGroup: {
    flex: 1,
    minWidth: 48,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
    pointerEvents: "box-none",
  },
});
