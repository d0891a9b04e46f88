// Replaces the native side of the location, task and notification libraries, whose JavaScript then
// runs unchanged. Import this file before anything that imports them.
const expoModulesCore = jest.requireMock("expo-modules-core");
// The preset includes Expo Go, in which these libraries restrict themselves.
const modulesByName = new Map([["ExpoGo", null]]);

function createNativeModule(name, methodNames, constants = {}) {
  const methods = Object.fromEntries(methodNames.map((method) => [method, jest.fn()]));
  const nativeModule = Object.assign(new expoModulesCore.NativeModule(), methods, constants, {
    __expo_module_name__: name,
  });
  modulesByName.set(name, nativeModule);
  beforeEach(() => Object.values(methods).forEach((method) => method.mockReset()));
  return nativeModule;
}

export const locationModule = createNativeModule("ExpoLocation", [
  "getForegroundPermissionsAsync",
  "getBackgroundPermissionsAsync",
  "requestForegroundPermissionsAsync",
  "requestBackgroundPermissionsAsync",
  "hasServicesEnabledAsync",
  "getLastKnownPositionAsync",
  "watchPositionImplAsync",
  "removeWatchAsync",
  "startGeofencingAsync",
  "startLocationUpdatesAsync",
]);
export const taskModule = createNativeModule(
  "ExpoTaskManager",
  ["isTaskRegisteredAsync", "unregisterTaskAsync", "notifyTaskFinishedAsync"],
  { EVENT_NAME: "TaskManager.executeTask" },
);
export const permissionsModule = createNativeModule("ExpoNotificationPermissionsModule", [
  "getPermissionsAsync",
  "requestPermissionsAsync",
]);
export const schedulerModule = createNativeModule("ExpoNotificationScheduler", [
  "scheduleNotificationAsync",
  "cancelScheduledNotificationAsync",
]);
export const presenterModule = createNativeModule("ExpoNotificationPresenter", [
  "dismissNotificationAsync",
]);
export const channelModule = createNativeModule("ExpoNotificationChannelManager", [
  "setNotificationChannelAsync",
]);
export const emitterModule = createNativeModule("ExpoNotificationsEmitter", [
  "getLastNotificationResponse",
  "clearLastNotificationResponse",
]);
export const handlerModule = createNativeModule("ExpoNotificationsHandlerModule", [
  "handleNotificationAsync",
]);
createNativeModule("ExpoNotificationChannelGroupManager", []);

const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) =>
  modulesByName.has(name) ? modulesByName.get(name) : requireNativeModule(name);

beforeEach(() => {
  const granted = { status: "granted", granted: true };
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(granted);
  locationModule.getBackgroundPermissionsAsync.mockResolvedValue(granted);
  locationModule.hasServicesEnabledAsync.mockResolvedValue(true);
  permissionsModule.getPermissionsAsync.mockResolvedValue(granted);
});

/** Runs `taskName` once for each of `payloads`, concurrently, and resolves when all have finished. */
export function executeTask(taskName, ...payloads) {
  return new Promise((resolve) => {
    let pendingCount = payloads.length;
    taskModule.notifyTaskFinishedAsync.mockImplementation(() => {
      pendingCount -= 1;
      if (pendingCount === 0) resolve();
    });
    for (const data of payloads) {
      taskModule.emit(taskModule.EVENT_NAME, { data, error: null, executionInfo: { taskName } });
    }
  });
}

export function createLocation(coords = {}, timestamp = Date.now()) {
  return {
    timestamp,
    coords: {
      latitude: 51.7305,
      longitude: -5.2454,
      accuracy: 8,
      speed: 2,
      heading: 90,
      ...coords,
    },
  };
}
