import { getBoundsAround } from "@glannau/core/geo/bounds";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Keyboard, Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CoastMap } from "@/basemap/components/CoastMap";
import { setLatestFix } from "@/location/locationStore";
import { loadReports } from "@/reports/reportLifecycle";
import { getReports } from "@/reports/reportStore";

import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";
import { createReport } from "./factories";
import { writeStoredReport } from "./storeSupport";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const CONTACT = { contactName: "Test Recorder", contactEmail: "recorder@example.org" };
const MARTINS_HAVEN = { lat: 51.7325, lon: -5.2505 };
const CARDIFF = { lat: 51.4816, lon: -3.1791, accuracyM: 3 };

let services;

const pressButton = (name) => act(async () => fireEvent.press(screen.getByLabelText(name)));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const emitFix = (fix) => act(async () => services.location.emitFix(fix));
const openSealForm = () => renderApp("/report/new?speciesId=grey-seal", CONTACT);

async function openStoredReport(path, overrides, preferences = {}) {
  await writeStoredReport(createReport({ observedAt: "2027-07-01T08:30:00.000Z", ...overrides }));
  await loadReports();
  await renderApp(path, preferences);
}

async function setMapPin(point) {
  await pressButton("Choose on the map");
  await act(async () => services.MapView.getProps().onPress(point));
  await pressButton("Use this spot");
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-07-10T12:00:00Z") });
  services = installTestServices();
  services.network.setConnected(false);
  setLatestFix(undefined);
  await loadReports();
});

it("shows the accuracy of fixes at ±1400 m, ±65 m and ±8 m, and submits the last", async () => {
  await openSealForm();

  for (const accuracyM of [1400, 65, 8]) {
    await emitFix({ ...MARTINS_HAVEN, accuracyM });
    expect(screen.getByText(new RegExp(`GPS ±${accuracyM}\\sm`))).toBeOnTheScreen();
  }
  await pressButton(/^I agree/);
  await pressButton("Submit report");

  expect(getReports()).toMatchObject([{ status: "queued", ...MARTINS_HAVEN, accuracyM: 8 }]);
});

it.each([
  [{ lat: 51.672, lon: -4.696 }, "SN 136 004 · Map pin"],
  [{ lat: 51.7365, lon: -5.296 }, "SM 725 093 · Map pin"],
])("keeps a pin at %j, shown as %s, when a fix arrives", async (point, expectedText) => {
  await openSealForm();

  await setMapPin(point);
  await emitFix(CARDIFF);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(getReports()).toMatchObject([{ status: "draft", ...point }]);
});

it("asks for location access on Use my location, and takes the next fix", async () => {
  await openSealForm();
  await act(async () => services.location.setPermission({ access: "undetermined" }));

  await pressButton("Use my location");
  await emitFix(MARTINS_HAVEN);

  expect(services.location.requestPermission).toHaveBeenCalledWith("whileUsing");
  expect(getReports()).toMatchObject([{ status: "draft", ...MARTINS_HAVEN, accuracyM: 8 }]);
});

it("replaces a stored position on Use my location in the map picker", async () => {
  await openStoredReport("/report/new?localId=a", { status: "draft" });

  await pressButton("Change the location");
  await pressButton("Use my location");
  await emitFix(CARDIFF);

  expect(getReports()).toMatchObject([CARDIFF]);
});

it("opens the map picker around the last report, with no pin, when there is no fix", async () => {
  await openStoredReport("/report/new");

  await pressButton("Choose on the map");

  const { initialBounds } = screen.UNSAFE_getByType(CoastMap).props;
  expect(initialBounds).toEqual(getBoundsAround(MARTINS_HAVEN, 7000));
  expect(screen.getByLabelText("Use this spot")).toBeDisabled();
});

it("offers the map for a ±1400 m position", async () => {
  await openStoredReport("/report/new?localId=a", { status: "draft", accuracyM: 1400 });

  await setMapPin({ lat: 51.7365, lon: -5.296 });

  expect(screen.getByText("SM 725 093 · Map pin")).toBeOnTheScreen();
});

it("keeps the position and time when the notes are edited later in Cardiff", async () => {
  await openStoredReport("/report/new?localId=a");

  await emitFix(CARDIFF);
  await typeText("Notes", "One was a pup");
  await pressButton("Save changes");

  expect(getReports()).toMatchObject([
    { notes: "One was a pup", ...MARTINS_HAVEN, observedAt: "2027-07-01T08:30:00.000Z" },
  ]);
});

it("offers a site's own position when the phone is far from it", async () => {
  await renderApp("/report/new?siteId=albion");
  await emitFix(CARDIFF);

  await pressButton("Use the site’s location");

  expect(getReports()).toMatchObject([
    { lat: expect.closeTo(51.73, 1), lon: expect.closeTo(-5.23, 1) },
  ]);
});

it.each(["/report/new?localId=a", "/report/a"])(
  "links an archaeology report at %s to the Wrecks and finds code",
  async (path) => {
    await openStoredReport(path, { type: "archaeology" });

    await pressButton(/^Wrecks and finds, .*Receiver of Wreck/);

    expect(screen).toHavePathname("/codes/wrecks-and-finds");
  },
);

it("shows a new find's location as well as its condition in My Reports", async () => {
  await openStoredReport("/reports", {
    type: "archaeology",
    condition: "exposed",
    lat: 51.672,
    lon: -4.696,
  });

  expect(await screen.findByText(/^Near Tenby.* · Exposed · 09:30$/)).toBeOnTheScreen();
});

it.each([
  ["/report/new", "New report"],
  ["/report/new?localId=a", "Draft report"],
])("titles the form at %s as %s", async (path, expectedTitle) => {
  await openStoredReport(path, { status: "draft" });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it("stores 00:30 on 1 July in UTC, and shows it as 1 July", async () => {
  await openSealForm();

  await pressButton("Change the date and time");
  await act(async () =>
    services.DatePicker.mock.lastCall[0].onConfirm(new Date("2027-07-01T00:30:00+01:00")),
  );

  expect(getReports()[0].observedAt).toBe("2027-06-30T23:30:00.000Z");
  expect(screen.getByText("Thursday 1 July, 00:30")).toBeOnTheScreen();
});

it("lists a refused report under its date in Wales, with the reason in Welsh", async () => {
  await openStoredReport(
    "/reports",
    { observedAt: "2027-06-30T23:30:00.000Z", status: "failed", error: "dateTooOld" },
    { language: "cy" },
  );

  expect(screen.getByText("Dydd Iau 1 Gorffennaf")).toBeOnTheScreen();
  expect(screen.getByText("Rhaid i’r dyddiad fod o fewn y flwyddyn ddiwethaf")).toBeOnTheScreen();
});

it("keeps the form open, and does not say saved, if storage is full at Submit", async () => {
  await openSealForm();
  await emitFix(MARTINS_HAVEN);
  await pressButton(/^I agree/);
  expect(screen.getByText("Draft saved")).toBeOnTheScreen();

  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Storage is full"));
  await pressButton("Submit report");

  expect(
    screen.getByText("Not saved. Free up space on your phone and try again."),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Draft saved")).toBeNull();
  expect(getReports()[0].status).toBe("draft");

  await pressButton("Submit report");
  expect(getReports()[0].status).toBe("queued");
});

it("leaves no draft after only a GPS fix and a cancelled photo picker", async () => {
  services.photos.pickPhotos.mockResolvedValue([]);
  await openSealForm();

  await emitFix(MARTINS_HAVEN);
  await pressButton("Library");
  expect(getReports()).toHaveLength(1);
  await pressButton("Close");

  expect(getReports()).toEqual([]);
});

it("asks before closing while a photo is being encoded, and keeps it if the user declines", async () => {
  let finishEncoding;
  services.photos.encodeJpeg.mockReturnValue(new Promise((resolve) => (finishEncoding = resolve)));
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await openSealForm();
  await pressButton("Camera");
  await pressButton("Take photo");

  await pressButton("Close");
  await act(async () => finishEncoding("file:///cache/encoded.jpg"));

  expect(getReports().flatMap(({ photos }) => photos)).toHaveLength(1);
});

it.each([/^Grey seal/, /^I agree/])("dismisses the keyboard on a press of %s", async (label) => {
  await openSealForm();
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  await pressButton(label);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("gives a full-screen modal its own safe area provider", async () => {
  await openSealForm();

  await pressButton(/^Grey seal/);

  expect(screen.UNSAFE_getByType(Modal).findAllByType(SafeAreaProvider)).toHaveLength(1);
});

it("clears the consent when a new position sends the report to another centre", async () => {
  await openSealForm();
  await emitFix({ ...MARTINS_HAVEN, accuracyM: 65 });
  await pressButton(/^I agree/);

  await emitFix(CARDIFF);

  expect(screen.getByLabelText(/^I agree/)).not.toBeChecked();
});

it("keeps an edit of a Queued report open if the user declines to discard it", async () => {
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await openStoredReport("/report/new?localId=a");

  await typeText("Notes", "Half ty");
  await pressButton("Close");

  expect(screen.getByDisplayValue("Half ty")).toBeOnTheScreen();
  expect(getReports()).toMatchObject([{ status: "queued", notes: "" }]);
});

if (Platform.OS === "android") {
  it("asks before the back button discards an edit", async () => {
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await openStoredReport("/report/new?localId=a");
    await typeText("Notes", "Half ty");

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByDisplayValue("Half ty")).toBeOnTheScreen();
  });
}

it("does not send a Queued report while its form is open", async () => {
  await openStoredReport("/report/new?localId=a");

  await act(async () => services.network.setConnected(true));

  expect(getReports()).toMatchObject([{ status: "queued", attemptCount: 0 }]);
});

it("offers a library photo's capture time as the time of the report", async () => {
  services.photos.pickPhotos.mockResolvedValue([
    { uri: "file:///cache/seal.heic", takenAt: new Date("2027-07-03T14:05:00Z") },
  ]);
  await openSealForm();

  await pressButton("Library");
  await pressButton("Use this time");

  expect(getReports()[0].observedAt).toBe("2027-07-03T14:05:00.000Z");
});

it("deletes a photo's file when it is removed in the preview", async () => {
  await openSealForm();
  await pressButton("Camera");
  await pressButton("Take photo");
  expect(services.files.listFiles("report-photos")).toHaveLength(1);

  await pressButton("Photo 1 of 1");
  await pressButton("Remove photo");

  expect(getReports()[0].photos).toEqual([]);
  expect(services.files.listFiles("report-photos")).toEqual([]);
});

it("leads to the phone's settings if camera access is denied", async () => {
  services.photos.requestCameraAccess.mockResolvedValue(false);
  await openSealForm();

  await pressButton("Camera");
  await pressButton("Open phone settings");

  expect(screen.queryByLabelText("Take photo")).toBeNull();
  expect(services.dialogs.openSystemSettings).toHaveBeenCalledTimes(1);
});

it("does not send a Queued report while its deletion awaits confirmation", async () => {
  let answerDialog;
  services.dialogs.requestConfirmation.mockReturnValue(
    new Promise((resolve) => (answerDialog = resolve)),
  );
  await openStoredReport("/report/a");

  await pressButton("Delete report");
  await act(async () => services.network.setConnected(true));
  expect(getReports()).toMatchObject([{ status: "queued", attemptCount: 0 }]);
  await act(async () => answerDialog(false));

  expect(getReports()).toMatchObject([{ attemptCount: 1 }]);
});

it("shows a Sent report read-only, even from a link to the form", async () => {
  await openStoredReport("/report/new?localId=a", { status: "sent" });

  expect(screen.getByText("West Wales Biodiversity Information Centre")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Edit|Notes|Save changes)$/)).toBeNull();
});
