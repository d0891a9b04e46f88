import "@expo/metro-runtime";

import { runInBackground } from "@/logging/logFailure";
import { startApp } from "@/startup/startApp";

import { isDesktopWindow, showDesktopFrame } from "./src/desktopFrame";
import { applyDeviceSettings } from "./src/deviceSettings";
import { mountPanel } from "./src/panel/mountPanel";
import { createStandInServices } from "./src/standIns/standInServices";

async function startPreview(): Promise<void> {
  applyDeviceSettings();
  startApp(await createStandInServices());
  mountPanel();
}

if (isDesktopWindow()) showDesktopFrame();
else runInBackground("start the preview", startPreview());
