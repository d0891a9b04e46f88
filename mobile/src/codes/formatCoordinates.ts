import type { LatLon } from "@glannau/core/geo/geometry";

const HUNDREDTH_MINUTES_PER_DEGREE = 6000;

function formatDegreesAndMinutes(angleDeg: number): string {
  // Rounding before splitting carries 59.996′ into the next degree.
  const hundredthMinutes = Math.round(Math.abs(angleDeg) * HUNDREDTH_MINUTES_PER_DEGREE);
  const degrees = Math.floor(hundredthMinutes / HUNDREDTH_MINUTES_PER_DEGREE);
  const minutes = (hundredthMinutes % HUNDREDTH_MINUTES_PER_DEGREE) / 100;
  return `${degrees}° ${minutes.toFixed(2).padStart("00.00".length, "0")}′`;
}

/** Returns the latitude and longitude in degrees and decimal minutes, as used at sea: "51° 43.83′ N". */
export function formatCoordinates({ lat, lon }: LatLon): [latitude: string, longitude: string] {
  return [
    `${formatDegreesAndMinutes(lat)} ${lat < 0 ? "S" : "N"}`,
    `${formatDegreesAndMinutes(lon)} ${lon < 0 ? "W" : "E"}`,
  ];
}
