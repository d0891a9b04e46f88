import type { Page } from "@playwright/test";

import { DEVICE_STORAGE_KEY, type DeviceState } from "../../dev/src/deviceState";

/** A Saturday morning in the seal pupping season. */
const DEFAULT_NOW = "2027-09-11T08:41:00Z";

export interface AppState {
  path?: string;
  /** The phone's clock. Use the real time with the real server, which refuses a report from the future. */
  now?: string;
  device?: Partial<DeviceState>;
  preferences?: Record<string, unknown>;
  /** Other AsyncStorage values by key, without their version envelope. */
  storage?: Record<string, unknown>;
}

/**
 * Opens the app past its first run, with every permission and the stand-in server.
 * `page.reload()` then restarts the app with whatever it has stored since.
 */
export async function openApp(page: Page, state: AppState = {}) {
  const device: Partial<DeviceState> = {
    locationPermission: "always",
    notificationPermission: "granted",
    serverMode: "200",
    clockOffsetMs: Date.parse(state.now ?? DEFAULT_NOW) - Date.now(),
    ...state.device,
  };
  const storage = {
    preferences: { hasCompletedOnboarding: true, ...state.preferences },
    ...state.storage,
  };
  const entries = [
    [DEVICE_STORAGE_KEY, JSON.stringify(device)],
    ...Object.entries(storage).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]),
  ];

  await page.addInitScript((initialEntries) => {
    if (window.parent !== window || localStorage.length > 0) return;
    for (const [key, value] of initialEntries) localStorage.setItem(key, value);
  }, entries);
  // Metro's hot reloading would restart the app in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(state.path ?? "/");
  await page.getByTestId("app-root").waitFor();
}

export async function updateDevice(page: Page, changes: Partial<DeviceState>) {
  await page.evaluate(
    (deviceChanges) => void Object.assign(window.simulatedDevice, deviceChanges),
    changes,
  );
}

export function getNotifications(page: Page) {
  return page.evaluate(() =>
    window.simulatedDevice.notifications.map((notification) => ({ ...notification })),
  );
}
