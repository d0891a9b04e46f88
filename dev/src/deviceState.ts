import type { Notice } from "@glannau/core/content/notice";
import type { LatLon } from "@glannau/core/geo/geometry";

export const DEVICE_STORAGE_KEY = "simulated-device";

export const SERVER_MODES = ["real", "200", "500", "hang"] as const;
export const LOCATION_PERMISSIONS = ["undetermined", "denied", "whileUsing", "always"] as const;
export const PERMISSIONS = ["undetermined", "denied", "granted"] as const;

export interface SimulatedPosition extends LatLon {
  accuracyM: number;
  speedMps?: number;
  courseDeg?: number;
}

interface ShownNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

/** The simulated phone. The panel and the browser tests set it, and the stand-ins read it. */
export interface DeviceState {
  /** Null means no GPS signal. */
  position: SimulatedPosition | null;
  locationPermission: (typeof LOCATION_PERMISSIONS)[number];
  isLocationPrecise: boolean;
  areLocationServicesOn: boolean;
  notificationPermission: (typeof PERMISSIONS)[number];
  cameraPermission: (typeof PERMISSIONS)[number];
  canRegisterPush: boolean;
  isOnline: boolean;
  /** Any mode but `real` serves fixed content, and gives that answer to each report. */
  serverMode: (typeof SERVER_MODES)[number];
  apiBaseUrl: string;
  /** How far the simulated clock is ahead of the real one. Read at page load. */
  clockOffsetMs: number;
  /** The system text size, where 1 is 100%. Read at page load. */
  fontScale: number;
  notifications: ShownNotification[];
  /** Notices that the fake push channel delivers in addition to the server's. */
  testNotices: Notice[];
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  position: { lat: 51.7305, lon: -5.1955, accuracyM: 8 },
  locationPermission: "undetermined",
  isLocationPrecise: true,
  areLocationServicesOn: true,
  notificationPermission: "undetermined",
  cameraPermission: "undetermined",
  canRegisterPush: true,
  isOnline: true,
  serverMode: "real",
  apiBaseUrl: "http://localhost:3000",
  clockOffsetMs: 0,
  fontScale: 1,
  notifications: [],
  testNotices: [],
};
