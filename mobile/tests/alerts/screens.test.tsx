import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AppState } from "react-native";

import { getPreferences } from "@/preferences/preferencesStore";
import { clearAlertingState } from "@/startup/alerting";
import { startTrip } from "@/trips/tripStore";

import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";

let services;

beforeEach(async () => {
  AppState.currentState = "active";
  jest.useFakeTimers({ now: new Date("2027-09-11T08:41:00Z") });
  services = installTestServices();
  services.network.setConnected(false);
  await clearAlertingState();
});

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

describe("permission banner", () => {
  it("leads to the phone's location switch when services are off", async () => {
    services.location.setPermission({ areServicesOn: false });
    await renderApp("/settings");

    await pressButton("Turn on location");

    expect(services.location.openServicesSettings).toHaveBeenCalled();
  });

  it.each([
    ["Allow location", () => services.location.setPermission({ access: "denied" })],
    ["Allow precise location", () => services.location.setPermission({ isPrecise: false })],
    ["Allow notifications", () => services.notifications.isPermitted.mockResolvedValue(false)],
    ["Try again", () => services.pushChannel.register.mockResolvedValue(null)],
  ])("leads from “%s” to the system settings when the OS refuses", async (label, causeProblem) => {
    causeProblem();
    await renderApp("/settings");

    await pressButton(label);

    expect(services.dialogs.openSystemSettings).toHaveBeenCalled();
  });

  it("explains and requests “Always”, then disappears", async () => {
    services.location.setPermission({ access: "whileUsing" });
    await renderApp("/settings");

    await pressButton("Allow all the time");

    expect(services.dialogs.requestConfirmation.mock.calls).toMatchObject([
      [{ title: "Alerts with the app closed" }],
    ]);
    expect(screen.queryByText("Background alerts are off")).toBeNull();
  });

  it("shows no second dialog after “Not now” to “Always”", async () => {
    services.location.setPermission({ access: "whileUsing" });
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await renderApp("/settings");

    await pressButton("Allow all the time");

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ["undetermined", "Waiting for permission"],
  ["whileUsing", "When you enter a zone that’s in season"],
])("with location access %s, the alerts switch says “%s”", async (access, expectedSubtitle) => {
  services.location.setPermission({ access });

  await renderApp("/settings");

  expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
});

it("mutes one zone type from Settings", async () => {
  await renderApp("/settings");

  await act(async () => fireEvent(screen.getByLabelText("Harbour"), "valueChange", false));

  expect(getPreferences().mutedZoneTypes).toEqual(["harbour"]);
});

it("opens the zone of the notification that launched the app", async () => {
  services.notifications.onOpen.mockImplementationOnce((listener) => {
    listener("/zones/marloes-seals");
    return () => {};
  });

  await renderApp("/");

  await waitFor(() => expect(screen).toHavePathname("/zones/marloes-seals"));
});

it("opens no second copy of the screen that a tapped notification names", async () => {
  await renderApp("/trip");

  await act(() => services.notifications.emitOpen("/trip"));
  act(() => router.back());

  expect(screen).toHavePathname("/");
});

it.each([
  ["active", 1],
  ["background", 0],
])("in the app state %s, a fix moves the trip map %d times", async (appState, expectedCount) => {
  await startTrip();
  await renderApp("/trip");
  AppState.currentState = appState;

  await act(async () => services.location.emitFix({ lat: 51.74, lon: -5.26 }));

  expect(services.MapView.showBounds).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [undefined, 1],
  ["coast-walk", 0],
])("with the route id %s, a trip shows %d “No zone here” cards", async (routeId, expectedCount) => {
  await startTrip({ routeId });
  await renderApp("/trip");

  await act(async () => services.location.emitFix({ lat: 51.7305, lon: -5.1955 }));

  expect(screen.queryAllByText("No zone here")).toHaveLength(expectedCount);
});

it("passes the trip map the same polygons after a fix", async () => {
  await startTrip();
  await renderApp("/trip");
  const { polygons } = services.MapView.getProps();

  await act(async () =>
    services.location.emitFix({ lat: 51.74, lon: -5.26, speedMps: 1.75, courseDeg: 230 }),
  );

  expect(await screen.findByLabelText("Speed: 3.4 knots")).toBeOnTheScreen();
  expect(services.MapView.getProps().polygons).toBe(polygons);
});
