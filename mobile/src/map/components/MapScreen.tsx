import type { Zone } from "@glannau/core/content/zone";
import type { LatLon } from "@glannau/core/geo/geometry";
import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CoastMapHandle, MapCamera } from "@/basemap/hooks/useMapCamera";
import { useLanguage } from "@/i18n/i18n";
import { Sheet } from "@/ui/Sheet";
import { runUserAction } from "@/ui/toast";
import { ZoneList } from "@/zones/components/ZoneList";
import { usePlanningDate } from "@/zones/planningDate";

import { useUserCentering, WHOLE_COAST_BOUNDS } from "../hooks/useUserCentering";
import { useVisibleZones } from "../hooks/useZoneOverlays";
import type { MapParams } from "../parseMapParams";
import { findTappedZones, findZonesInView } from "../zoneQueries";
import { LayeredMap } from "./LayeredMap";
import { LayersSheet } from "./LayersSheet";
import { MapControls } from "./MapControls";
import { ZoneSheet } from "./ZoneSheet";
import { ZonesInViewSheet } from "./ZonesInViewSheet";

type ModalSheet = { kind: "layers" } | { kind: "chooser" | "zonesInView"; zones: Zone[] };

/** The Map tab. The route's `zoneId` is the selected zone, so a link and a tap take the same path. */
export function MapScreen({ zoneId, point }: MapParams): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = usePlanningDate();
  const zones = useVisibleZones(zoneId);
  const mapRef = useRef<CoastMapHandle>(null);
  const cameraRef = useRef<MapCamera>(null);
  const centering = useUserCentering(mapRef);
  const [sheet, setSheet] = useState<ModalSheet>();
  const closeSheet = (): void => setSheet(undefined);

  function selectZone(nextZoneId: string | undefined): void {
    closeSheet();
    router.setParams({ zoneId: nextZoneId });
  }

  function handleMapPress(pressedPoint: LatLon): void {
    if (cameraRef.current === null) return;
    const tappedZones = findTappedZones(zones, pressedPoint, cameraRef.current.zoom, date);
    selectZone(tappedZones.length === 1 ? tappedZones[0].id : undefined);
    if (tappedZones.length > 1) setSheet({ kind: "chooser", zones: tappedZones });
  }

  function openZoneList(): void {
    if (cameraRef.current === null) return;
    setSheet({
      kind: "zonesInView",
      zones: findZonesInView(zones, cameraRef.current.bounds, date, language),
    });
  }

  function openZoneSearch(): void {
    closeSheet();
    router.push("/zones");
  }

  function showWholeCoast(): void {
    closeSheet();
    mapRef.current?.fitBounds(WHOLE_COAST_BOUNDS);
  }

  return (
    <View style={styles.screen}>
      <MapControls
        isCollapsed={zoneId !== undefined}
        onOpenLayers={() => setSheet({ kind: "layers" })}
        onOpenZoneList={openZoneList}
        onLocate={() => runUserAction("centre the map on the user", centering.centerOnUser())}
      />
      <LayeredMap
        mapRef={mapRef}
        zones={zones}
        zoneId={zoneId}
        point={point}
        centering={centering}
        onPress={handleMapPress}
        onSelectZone={selectZone}
        onCameraChange={(camera) => (cameraRef.current = camera)}
      />
      {zoneId !== undefined && (
        <ZoneSheet
          key={zoneId}
          zone={zones.find(({ id }) => id === zoneId)}
          onClose={() => selectZone(undefined)}
        />
      )}
      {sheet?.kind === "layers" && <LayersSheet onClose={closeSheet} />}
      {sheet?.kind === "chooser" && (
        <Sheet title={t("map.chooser")} onClose={closeSheet}>
          <ZoneList zones={sheet.zones} onSelect={selectZone} />
        </Sheet>
      )}
      {sheet?.kind === "zonesInView" && (
        <ZonesInViewSheet
          zones={sheet.zones}
          onSelect={selectZone}
          onSearch={openZoneSearch}
          onShowWholeCoast={showWholeCoast}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
