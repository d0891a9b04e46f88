import type { LatLon } from "@glannau/core/geo/geometry";

interface Place {
  label: string;
  point: LatLon;
}

/** The positions that the panel offers by name. */
export const PLACES: Place[] = [
  { label: "Marloes village (no zone)", point: { lat: 51.7305, lon: -5.1955 } },
  { label: "Marloes seal beach (Aug–Nov)", point: { lat: 51.7305, lon: -5.2454 } },
  { label: "Off Martin’s Haven (all year)", point: { lat: 51.74, lon: -5.2442 } },
  { label: "Skomer seabird cliffs (Mar–Jul)", point: { lat: 51.7315, lon: -5.3025 } },
  { label: "Ramsey seal beach (Aug–Nov)", point: { lat: 51.869, lon: -5.343 } },
  { label: "Ramsey Sound (all year)", point: { lat: 51.8625, lon: -5.324 } },
  { label: "Castlemartin range (all year)", point: { lat: 51.57, lon: -5.08 } },
  { label: "Tenby harbour (all year)", point: { lat: 51.674, lon: -4.696 } },
  { label: "Bardsey seals (all year)", point: { lat: 52.7545, lon: -4.7975 } },
  { label: "Porthdinllaen (all year)", point: { lat: 52.9435, lon: -4.5615 } },
  { label: "Cardiff (no zone)", point: { lat: 51.4816, lon: -3.1791 } },
  { label: "London (outside Wales)", point: { lat: 51.5072, lon: -0.1276 } },
];
