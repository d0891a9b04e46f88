import AsyncStorage from "@react-native-async-storage/async-storage";

import { getPreferences, updatePreferences } from "@/preferences/preferencesStore";
import { clearAlertingState } from "@/startup/alerting";

import { flushPromises, setClock, setUpAlerting, setZones } from "./alertingFixture";
import { createPoint, createZone } from "./factories";

const phone = setUpAlerting();

async function reenterAt(time) {
  setClock(time);
  await phone.moveTo(-500);
  await phone.moveTo(200);
}

it("acceptance check 3: entering a seal area gives one notification, and re-entry within 6 h none", async () => {
  await phone.moveTo(200);
  await reenterAt("15:59");

  expect(phone.notifications.shown).toEqual([
    {
      id: "zone-cove",
      channelId: "zoneAlerts",
      title: "You’re in a seal area",
      body: expect.stringMatching(/don’t land\.\nSeal cove$/),
      path: "/zones/cove",
    },
  ]);
});

it("alerts again on re-entry after 6 h 01 min", async () => {
  await phone.moveTo(200);
  await reenterAt("15:59");
  await reenterAt("16:01");

  expect(phone.notifications.shown).toHaveLength(2);
  expect(getPreferences().lastAlert).toEqual({ cove: "2027-09-11T16:01:00.000Z" });
});

it("alerts once for two concurrent entries", async () => {
  await Promise.all([phone.moveTo(200), phone.moveTo(210)]);

  expect(phone.notifications.shown).toHaveLength(1);
});

it("covers overlapping zones in one notification, led by the smallest", async () => {
  setZones([createZone({ id: "range", type: "defence", box: [0, -900, 900, 900] }), createZone()]);

  await phone.moveTo(200);

  expect(phone.getShownTitles()).toEqual(["You’re in a seal area"]);
  expect(phone.notifications.shown[0].body).toContain("\nAlso: Defence area. Firing");
});

it("alerts from a foreground fix with only “While using”", async () => {
  phone.location.setPermission({ access: "whileUsing" });
  await flushPromises();

  phone.location.emitFix(createPoint(200));
  await flushPromises();

  expect(phone.notifications.shown).toHaveLength(1);
});

it("alerts when new content puts a zone round the latest fix", async () => {
  await phone.moveTo(-500);

  setZones([createZone({ box: [-600, -200, 400, 200] })]);
  await flushPromises();

  expect(phone.notifications.shown).toHaveLength(1);
});

it("does not write lastAlert while notifications are refused", async () => {
  phone.notifications.isPermitted.mockResolvedValue(false);

  await phone.moveTo(200);

  expect(getPreferences().lastAlert).toEqual({});
});

it("tries again at the next fix after a notification fails", async () => {
  phone.notifications.show.mockRejectedValueOnce(new Error("Scheduling failed"));

  await phone.moveTo(200);
  await phone.moveTo(210);

  expect(phone.notifications.shown).toHaveLength(1);
});

it("does not repeat an alert that could not be stored", async () => {
  const error = new Error("Storage is full");
  AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await phone.moveTo(200);
  await phone.moveTo(210);

  expect(phone.notifications.shown).toHaveLength(1);
});

it("renames the notification channels when the language changes", async () => {
  await updatePreferences({ language: "cy" });

  expect(phone.notifications.registerChannel).toHaveBeenCalledWith(
    "zoneAlerts",
    "Rhybuddion parthau",
  );
});

it("leaves no position in storage after its state is cleared", async () => {
  await phone.moveTo(200);

  await clearAlertingState();

  expect(await AsyncStorage.getAllKeys()).toEqual(["preferences"]);
});
