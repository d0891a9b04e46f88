import { toCoordinate } from "@glannau/core/geo/coordinates";
import { memo, type ReactElement } from "react";
import { Image, Platform, View } from "react-native";
import { Marker } from "react-native-maps";

import type { ImageMarker } from "@/services/mapView";

import { toLatLng } from "./regions";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Android clips a marker's child views and iOS never loads its `image`, so each gets the other. */
export const MapImageMarker = memo(function MapImageMarker({
  id,
  point,
  image,
  sizePt,
  label,
  rotationDeg = 0,
  zIndex,
}: ImageMarker): ReactElement {
  const markerProps = { identifier: id, coordinate: toLatLng(toCoordinate(point)), zIndex };

  if (Platform.OS === "android") {
    return (
      <Marker
        {...markerProps}
        image={image}
        anchor={CENTER_ANCHOR}
        rotation={rotationDeg}
        accessibilityLabel={label}
        tracksViewChanges={false}
      />
    );
  }

  const size = { width: sizePt, height: sizePt };
  return (
    <Marker {...markerProps}>
      <View accessible role="button" aria-label={label} style={size}>
        <Image source={image} style={[size, { transform: [{ rotate: `${rotationDeg}deg` }] }]} />
      </View>
    </Marker>
  );
});
