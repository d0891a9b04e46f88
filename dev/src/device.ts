import { proxy, subscribe } from "valtio";

import { DEFAULT_DEVICE_STATE, DEVICE_STORAGE_KEY, type DeviceState } from "./deviceState";

declare global {
  interface Window {
    /** Lets the browser tests drive the simulated phone. */
    simulatedDevice: DeviceState;
  }
}

const storedState = JSON.parse(
  localStorage.getItem(DEVICE_STORAGE_KEY) ?? "{}",
) as Partial<DeviceState>;

export const device = proxy<DeviceState>({ ...DEFAULT_DEVICE_STATE, ...storedState });

subscribe(device, () => localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(device)), true);
window.simulatedDevice = device;
