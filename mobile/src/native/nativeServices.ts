import type { Services } from "@/services/services";

import { getApiBaseUrl } from "./apiBaseUrl";
import { nativeBackgroundTask } from "./backgroundTask";
import { nativeDialogs } from "./dialogs";
import { nativeFiles } from "./files";
import { nativeLocation } from "./location";
import { nativeMotion } from "./motion";
import { NativeCameraView } from "./NativeCameraView";
import { NativeDatePicker } from "./NativeDatePicker";
import { NativeMapView } from "./NativeMapView";
import { NativeWebView } from "./NativeWebView";
import { nativeNetwork } from "./network";
import { nativeNotifications } from "./notifications";
import { nativePhotos } from "./photos";
import { pollingPushChannel } from "./pushChannel";
import { nativeTileStore } from "./tileStore";

export function createNativeServices(): Services {
  return {
    apiBaseUrl: getApiBaseUrl(),
    fetch: (url, init) => fetch(url, init),
    hasPlatformMap: true,
    backgroundTask: nativeBackgroundTask,
    dialogs: nativeDialogs,
    files: nativeFiles,
    location: nativeLocation,
    motion: nativeMotion,
    network: nativeNetwork,
    notifications: nativeNotifications,
    photos: nativePhotos,
    pushChannel: pollingPushChannel,
    tileStore: nativeTileStore,
    CameraView: NativeCameraView,
    DatePicker: NativeDatePicker,
    MapView: NativeMapView,
    WebView: NativeWebView,
  };
}
