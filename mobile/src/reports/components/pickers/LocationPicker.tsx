import { getBoundsAround, WALES_BOUNDS } from "@glannau/core/geo/bounds";
import { isWithinCoastLimit } from "@glannau/core/geo/coast";
import type { Bounds, LatLon } from "@glannau/core/geo/geometry";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CoastMap } from "@/basemap/components/CoastMap";
import type { CoastMapHandle } from "@/basemap/hooks/useMapCamera";
import { getLatestFix } from "@/location/locationStore";
import type { MapMarker } from "@/services/mapView";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { FieldError } from "@/ui/FieldError";
import { IconButton } from "@/ui/IconButton";
import { useIsLargeText } from "@/ui/useLayout";

import { getErrorMessage } from "../../errorMessages";
import { findLastKnownPoint } from "../../form/lastKnownPoint";
import { getReports } from "../../reportStore";
import { FullScreenModal } from "../FullScreenModal";
import { LocationText } from "../LocationSummary";

const PIN_RADIUS_M = 2000;
const LAST_KNOWN_RADIUS_M = 7000;

/** Below this zoom a fingertip covers about 3 km, so a tap also zooms in for a correction. */
const MIN_PIN_ZOOM = 10.5;

/** At a higher zoom, a tap slightly inland shows neither the coast nor a locality name. */
const CORRECTION_ZOOM = 11;

function getInitialBounds(pin: LatLon | undefined): Bounds {
  if (pin) return getBoundsAround(pin, PIN_RADIUS_M);

  const lastKnownPoint = findLastKnownPoint(getLatestFix(), getReports());
  return lastKnownPoint ? getBoundsAround(lastKnownPoint, LAST_KNOWN_RADIUS_M) : WALES_BOUNDS;
}

interface LocationPickerProps {
  /** Where the pin starts. Without it, the map opens around the last known position, with no pin. */
  initialPoint: LatLon | undefined;
  onConfirm: (point: LatLon) => void;
  onUseGps: () => void;
  onClose: () => void;
}

export function LocationPicker({
  initialPoint,
  onConfirm,
  onUseGps,
  onClose,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const mapRef = useRef<CoastMapHandle>(null);
  const [zoom, setZoom] = useState(MIN_PIN_ZOOM);
  const [point, setPoint] = useState(
    initialPoint && isWithinCoastLimit(initialPoint) ? initialPoint : undefined,
  );
  const [initialBounds] = useState(() => getInitialBounds(point));
  const isValid = point !== undefined && isWithinCoastLimit(point);
  const markers: MapMarker[] = point
    ? [{ id: "pin", icon: "pin", point, label: t("reports.location.pin") }]
    : [];

  function movePin(tappedPoint: LatLon): void {
    setPoint(tappedPoint);
    if (zoom < MIN_PIN_ZOOM && isWithinCoastLimit(tappedPoint))
      mapRef.current?.centerOn(tappedPoint, CORRECTION_ZOOM);
  }

  const footer = (
    <>
      <View aria-live="polite" style={!isLargeText && styles.summary}>
        {point === undefined && <AppText>{t("reports.location.pickerHint")}</AppText>}
        {point && !isValid && <FieldError message={getErrorMessage("locationOutsideCoast", t)} />}
        {isValid && !isLargeText && <LocationText lat={point.lat} lon={point.lon} />}
      </View>
      <Button
        label={t("reports.location.confirm")}
        isDisabled={!isValid}
        onPress={() => point && onConfirm(point)}
      />
    </>
  );

  return (
    <FullScreenModal title={t("reports.location.pickerTitle")} onClose={onClose} footer={footer}>
      <CoastMap
        ref={mapRef}
        initialBounds={initialBounds}
        accessibilityLabel={t("reports.location.pickerMap")}
        markers={markers}
        onPress={movePin}
        onCameraChange={(camera) => setZoom(camera.zoom)}
      />
      <IconButton
        variant="floating"
        icon="crosshairs-gps"
        label={t("reports.location.useGps")}
        onPress={onUseGps}
        style={styles.gpsButton}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 44, justifyContent: "center" },
  gpsButton: { position: "absolute", top: 12, right: 12 },
});
