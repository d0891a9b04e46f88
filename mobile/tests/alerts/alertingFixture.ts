import { AppState } from "react-native";

import { getContent, setContent } from "@/content/contentStore";
import { resetPreferences } from "@/preferences/preferencesStore";
import {
  clearAlertingState,
  defineAlertingTasks,
  loadAlertingState,
  startAlerting,
} from "@/startup/alerting";

import { installTestServices } from "../support/services";
import { createFix, createZone, START_MS } from "./factories";

// Loading the router takes seconds, and these tests render no screen.
jest.mock("expo-router", () => ({ router: {} }));

export function setZones(zones) {
  setContent({ ...getContent(), zones });
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Sets the clock to `time`, as HH:mm or HH:mm:ss in UTC, on the day of `START_MS`. */
export function setClock(time) {
  jest.setSystemTime(new Date(`2027-09-11T${time}Z`));
}

/** Starts alerting before each test, at 10:00 UTC, with every permission and the zone of `createZone()`. */
export function setUpAlerting() {
  let subscriptions = [];
  const getTasks = () => phone.location.defineTasks.mock.lastCall[0];
  const phone = {
    /** Delivers a background fix, measured now, `eastM` along the east axis. */
    moveTo: (eastM, fields) =>
      getTasks().onFixes([createFix(eastM, { timestampMs: Date.now(), ...fields })]),
    emitGeofenceEvent: (regionId, type) => getTasks().onGeofenceEvent({ regionId, type }),
    getShownTitles: () => phone.notifications.shown.map(({ title }) => title),
    /** Mounts the screens. iOS also does that, with an `appState` of "background", to run a task. */
    async openApp(appState = "active") {
      AppState.currentState = appState;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = startAlerting();
      await flushPromises();
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers({ now: START_MS });
    Object.assign(phone, installTestServices());
    setZones([createZone()]);
    await Promise.all([resetPreferences(), clearAlertingState()]);
    await loadAlertingState();
    defineAlertingTasks(async () => {});
    await phone.openApp();
  });

  afterEach(() => {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  });

  return phone;
}
