import type { Services } from "@/services/services";

import { device } from "../device";
import { standInBackgroundTask } from "./backgroundTask";
import { standInDialogs } from "./dialogs";
import { fetchThroughDevice } from "./fetch";
import { createStandInFiles } from "./files";
import { standInLocation } from "./location";
import { standInMotion } from "./motion";
import { standInNetwork } from "./network";
import { standInNotifications } from "./notifications";
import { standInPhotos } from "./photos";
import { fakePushChannel } from "./pushChannel";
import { StandInCameraView } from "./StandInCameraView";
import { StandInDatePicker } from "./StandInDatePicker";
import { StandInMapView } from "./StandInMapView";
import { StandInWebView } from "./StandInWebView";
import { standInTileStore } from "./tileStore";

export async function createStandInServices(): Promise<Services> {
  return {
    apiBaseUrl: device.apiBaseUrl,
    fetch: fetchThroughDevice,
    hasPlatformMap: false,
    backgroundTask: standInBackgroundTask,
    dialogs: standInDialogs,
    files: await createStandInFiles(),
    location: standInLocation,
    motion: standInMotion,
    network: standInNetwork,
    notifications: standInNotifications,
    photos: standInPhotos,
    pushChannel: fakePushChannel,
    tileStore: standInTileStore,
    CameraView: StandInCameraView,
    DatePicker: StandInDatePicker,
    MapView: StandInMapView,
    WebView: StandInWebView,
  };
}
