function createListenerSet() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => Promise.all([...listeners].map((listener) => listener(value))),
  };
}

function createTestLocation() {
  const watchers = createListenerSet();
  const settingsListeners = createListenerSet();
  const runningTasks = new Set();
  let permission = { access: "always", isPrecise: true, areServicesOn: true };
  let currentFix;

  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async (level) => {
      if (!["denied", "always"].includes(permission.access)) {
        permission = { ...permission, access: level };
      }
    }),
    openServicesSettings: jest.fn(async () => {}),
    onSettingsChange: settingsListeners.add,
    getCachedFix: jest.fn(async () => undefined),
    watchFixes(_intervalMs, listener) {
      if (currentFix) listener(currentFix);
      return watchers.add(listener);
    },
    defineTasks: jest.fn(),
    startGeofencing: jest.fn(async () => void runningTasks.add("geofencing")),
    stopGeofencing: async () => void runningTasks.delete("geofencing"),
    startProximityUpdates: jest.fn(async () => void runningTasks.add("proximity")),
    stopProximityUpdates: async () => void runningTasks.delete("proximity"),
    startTripUpdates: jest.fn(async () => void runningTasks.add("trip")),
    stopTripUpdates: async () => void runningTasks.delete("trip"),

    isRunning: (task) => runningTasks.has(task),
    setPermission(changes) {
      permission = { ...permission, ...changes };
      settingsListeners.emit();
    },
    /** Delivers a fix to every watch, present and future. */
    emitFix(fix) {
      currentFix = { accuracyM: 8, timestampMs: Date.now(), ...fix };
      watchers.emit(currentFix);
    },
  };
}

function createTestNotifications() {
  const openListeners = createListenerSet();
  const notifications = {
    shown: [],
    scheduled: new Map(),
    isPermitted: jest.fn(async () => true),
    requestPermission: jest.fn(async () => {}),
    registerChannel: jest.fn(async () => {}),
    show: jest.fn(async (notification) => {
      const isPermitted = await notifications.isPermitted();
      if (isPermitted) notifications.shown.push(notification);
      return isPermitted;
    }),
    async schedule(notification, delayMs) {
      const dueAt = new Date(Date.now() + delayMs).toISOString();
      notifications.scheduled.set(notification.id, { ...notification, dueAt });
    },
    async cancel(id) {
      notifications.scheduled.delete(id);
    },
    onOpen: jest.fn(openListeners.add),
    emitOpen: openListeners.emit,
  };
  return notifications;
}

function createTestPushChannel() {
  const listeners = createListenerSet();
  return {
    register: jest.fn(async () => "test-token"),
    onMessage: listeners.add,
    poll: jest.fn(async () => {}),
    emitMessage: listeners.emit,
  };
}

/** Returns doubles that have every permission and no fix yet. */
export function createTestAlertServices() {
  return {
    location: createTestLocation(),
    notifications: createTestNotifications(),
    pushChannel: createTestPushChannel(),
  };
}
