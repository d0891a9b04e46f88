import type { ComponentType } from "react";

import type { BackgroundTaskService } from "./backgroundTask";
import type { CameraViewProps } from "./cameraView";
import type { DatePickerProps } from "./datePicker";
import type { DialogService } from "./dialogs";
import type { FileService } from "./files";
import type { LocationService } from "./location";
import type { MapViewProps } from "./mapView";
import type { MotionService } from "./motion";
import type { NetworkService } from "./network";
import type { NotificationService } from "./notifications";
import type { PhotoService } from "./photos";
import type { PushChannel } from "./pushChannel";
import type { TileStore } from "./tileStore";
import type { WebViewProps } from "./webView";

/** The device capabilities that an entry point passes to `startApp`. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** True if `MapView` can show Apple or Google Maps. Otherwise it always shows the bundled basemap. */
  hasPlatformMap: boolean;
  backgroundTask: BackgroundTaskService;
  dialogs: DialogService;
  files: FileService;
  location: LocationService;
  motion: MotionService;
  network: NetworkService;
  notifications: NotificationService;
  photos: PhotoService;
  pushChannel: PushChannel;
  tileStore: TileStore;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  WebView: ComponentType<WebViewProps>;
}

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (currentServices === undefined) throw new Error("getServices was called before setServices");
  return currentServices;
}
