import { openURL } from "expo-linking";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const SKOMER = { lat: 51.7365, lon: -5.296 };

let services;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-09-11T08:41:00Z") });
  services = installTestServices();
});

describe("a code", () => {
  it("opens from a link, with its figures, principles, signs and related zones", async () => {
    await renderApp("/codes/wildlife-watching");

    expect(screen.getByText("10 min")).toBeOnTheScreen();
    expect(screen.getByText("Reduce speed and sound")).toBeOnTheScreen();
    expect(screen.getByText("Signs of disturbance")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Seal area, \d+ zones$/ })).toBeOnTheScreen();
  });

  it("opens from Zone Detail", async () => {
    await renderApp("/zones/cwmtydu-caves");

    fireEvent.press(screen.getByRole("button", { name: "Read the code: Paddling" }));

    expect(screen).toHavePathname("/codes/paddling");
  });

  it.each(["/codes/removed", "/zones/removed"])(
    "shows the not-found screen at %s",
    async (path) => {
      await renderApp(path);

      expect(screen.getByText("We can’t find that page")).toBeOnTheScreen();
    },
  );
});

it.each([
  ["/who-to-call", /^Call 999$/, "tel:999"],
  ["/who-to-call", /Natural Resources Wales/, "tel:03000653000"],
  ["/zones/castlemartin-range", /Call for firing times/, "tel:01646662367"],
])("dials from %s on a press of %s", async (path, name, expectedUrl) => {
  await renderApp(path);

  fireEvent.press(screen.getByRole("button", { name }));

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

describe("the position on Who to call", () => {
  it("has coordinates and a six-figure grid reference", async () => {
    services.location.emitFix(SKOMER);
    await renderApp("/who-to-call");

    expect(await screen.findByText("SM 725 093")).toBeOnTheScreen();
    expect(screen.getByText("51° 44.19′ N")).toBeOnTheScreen();
    expect(screen.queryByText(/last known position/)).toBeNull();
  });

  it("is marked as the last known one after 90 seconds without a fix", async () => {
    await renderApp("/who-to-call");
    await act(async () => services.location.emitFix(SKOMER));

    await act(() => jest.advanceTimersByTimeAsync(90_000));

    expect(screen.getByText(/last known position/)).toBeOnTheScreen();
  });

  it("leads to the system settings when location is denied", async () => {
    services.location.setPermission({ access: "denied" });
    await renderApp("/who-to-call");

    fireEvent.press(await screen.findByRole("button", { name: "Turn on location" }));

    await waitFor(() => expect(services.dialogs.openSystemSettings).toHaveBeenCalled());
  });
});
