// Must be the first import: it installs the native modules.
import {
  channelModule,
  emitterModule,
  handlerModule,
  permissionsModule,
  presenterModule,
  schedulerModule,
} from "./alertModules";

import { Platform } from "react-native";

import { nativeNotifications } from "@/native/notifications";
import { pollingPushChannel } from "@/native/pushChannel";

import { installTestServices } from "../support/services";

const ALERT = {
  id: "zone-cove",
  channelId: "zoneAlerts",
  title: "Seals",
  body: "Slow",
  path: "/zones/cove",
};
const DELIVERED = { notification: { request: { content: { data: { path: "/zones/cove" } } } } };

describe("nativeNotifications", () => {
  it("shows an alert at once, with sound, on its channel", async () => {
    expect(await nativeNotifications.show(ALERT)).toBe(true);

    expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
      "zone-cove",
      {
        title: "Seals",
        body: "Slow",
        data: { path: "/zones/cove" },
        sound: true,
        interruptionLevel: "timeSensitive",
      },
      Platform.select({ ios: null, android: { type: "channel", channelId: "zoneAlerts" } }),
    );
  });

  it("reports that nothing was shown without the permission", async () => {
    permissionsModule.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativeNotifications.show(ALERT)).toBe(false);
  });

  it("schedules a delayed notification", async () => {
    await nativeNotifications.schedule(ALERT, 90_000);

    expect(schedulerModule.scheduleNotificationAsync.mock.lastCall[2]).toEqual({
      type: "timeInterval",
      seconds: 90,
      repeats: false,
      channelId: "zoneAlerts",
    });
  });

  it("cancels a notification whether it is scheduled or shown", async () => {
    await nativeNotifications.cancel("trip-gpsLost");

    expect(schedulerModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith("trip-gpsLost");
    expect(presenterModule.dismissNotificationAsync).toHaveBeenCalledWith("trip-gpsLost");
  });

  it("creates a vibrating, high-importance channel on Android only", async () => {
    await nativeNotifications.registerChannel("zoneAlerts", "Rhybuddion");

    expect(channelModule.setNotificationChannelAsync.mock.calls).toMatchObject(
      Platform.select({
        ios: [],
        android: [["zoneAlerts", { name: "Rhybuddion", importance: 6, enableVibrate: true }]],
      }),
    );
  });

  it("presents a notification with sound in the foreground", async () => {
    const behaviour = await new Promise((resolve) => {
      handlerModule.handleNotificationAsync.mockImplementation((_id, value) => resolve(value));
      handlerModule.emit("onHandleNotification", { id: "zone-cove", ...DELIVERED });
    });

    expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  it("reports the path of a tapped notification", () => {
    const listener = jest.fn();
    nativeNotifications.onOpen(listener);

    emitterModule.emit("onDidReceiveNotificationResponse", DELIVERED);

    expect(listener.mock.calls).toEqual([["/zones/cove"]]);
  });

  it("reports the notification that launched the app, and clears it", () => {
    const listener = jest.fn();
    emitterModule.getLastNotificationResponse.mockReturnValue(DELIVERED);

    nativeNotifications.onOpen(listener);

    expect(listener.mock.calls).toEqual([["/zones/cove"]]);
    expect(emitterModule.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe("pollingPushChannel", () => {
  it.each([
    [true, "local-polling"],
    [false, null],
  ])("with notifications permitted: %s, registers as %s", async (granted, expectedToken) => {
    permissionsModule.getPermissionsAsync.mockResolvedValue({ granted });

    expect(await pollingPushChannel.register()).toBe(expectedToken);
  });

  it("delivers the response of GET /notices", async () => {
    const { fetch } = installTestServices();
    fetch.mockResolvedValue({
      ok: true,
      headers: new Map([["content-type", "application/json"]]),
      json: async () => ({ notices: [] }),
    });
    const listener = jest.fn();
    pollingPushChannel.onMessage(listener);

    await pollingPushChannel.poll();

    expect(fetch.mock.lastCall[0]).toBe("https://api.example.org/notices");
    expect(listener).toHaveBeenCalledWith({ notices: [] });
  });
});
