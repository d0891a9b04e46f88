import timekeeper from "timekeeper";

import { device } from "./device";
import { applyFontScale } from "./fontScale";

/** Applies the simulated phone's clock and text size to the page. */
export function applyDeviceSettings(): void {
  if (device.clockOffsetMs !== 0) timekeeper.travel(Date.now() + device.clockOffsetMs);
  if (device.fontScale !== 1) applyFontScale(device.fontScale);
}
