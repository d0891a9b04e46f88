import { act, fireEvent, screen } from "expo-router/testing-library";
import { zipSync } from "fflate";

import { getContent, setContent } from "@/content/contentStore";
import { loadReports } from "@/reports/reportLifecycle";
import { returnToMyReports } from "@/reports/reportRoutes";
import { deleteAllReports } from "@/reports/reportStore";
import { clearAlertingState } from "@/startup/alerting";
import { hydrateStores } from "@/startup/hydrateStores";
import { startTrip } from "@/trips/tripStore";

import { createReport } from "../reports/factories";
import { writeStoredReport } from "../reports/storeSupport";
import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";

const BUNDLED_CONTENT = getContent();
const ROUTE_ID = "aberdaron-to-pen-y-cil";
const ANGLE = { yawDeg: 80, pitchDeg: 12, fieldOfViewDeg: 40 };
const IMAGE_ARCHIVE = zipSync({ "image.webp": Uint8Array.of(0, 128, 255) });

let services;

function pressControl(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function updateItems(type, changes) {
  setContent({
    ...getContent(),
    [type]: getContent()[type].map((item) => ({ ...item, ...changes })),
  });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-09-11T08:41:00Z") });
  services = installTestServices();
  services.files.readAsset.mockResolvedValue(IMAGE_ARCHIVE);
  await hydrateStores();
  setContent(BUNDLED_CONTENT);
});

describe("regions", () => {
  afterEach(() => act(deleteAllReports));

  it("opens a region once an editor activates it", async () => {
    updateItems("safariRegions", { active: true });
    await renderApp("/safari");

    await pressControl("button", "Gower, 0 walks");

    expect(screen.getByText("There are no routes in this region yet.")).toBeOnTheScreen();
  });

  it("explains an empty region list", async () => {
    setContent({ ...getContent(), safariRegions: [] });

    await renderApp("/safari");

    expect(screen.getByRole("heading", { name: "No safaris yet" })).toBeOnTheScreen();
  });

  it.each(["/safari/llyn", `/routes/${ROUTE_ID}`, "/scenes/porthor"])(
    "shows Coming soon at %s while the region is inactive",
    async (path) => {
      updateItems("safariRegions", { active: false });

      await renderApp(path);

      expect(screen.getByRole("heading", { name: "Coming soon" })).toBeOnTheScreen();
    },
  );

  it("ticks the Big 5 that are submitted, but not those in a draft", async () => {
    await writeStoredReport(createReport({ localId: "a", speciesId: "grey-seal", status: "sent" }));
    await writeStoredReport(createReport({ localId: "b", speciesId: "chough", status: "draft" }));
    await loadReports();

    await renderApp("/safari/llyn");

    expect(screen.getByRole("button", { name: /, Reported$/ })).toHaveAccessibleName(
      "Grey seal, Reported",
    );
  });
});

describe("following a route", () => {
  async function startWalk() {
    await renderApp(`/routes/${ROUTE_ID}/follow`);
    await act(() => startTrip({ routeId: ROUTE_ID }));
  }

  afterEach(() => act(clearAlertingState));

  it.each([
    ["1.7 km", { lat: 52.79669, lon: -4.72551 }],
    ["You’re away from the route", { lat: 52.8, lon: -4.74 }],
    ["You’ve reached the end", { lat: 52.78395, lon: -4.73223 }],
  ])("shows %s at %j", async (expectedText, point) => {
    await startWalk();

    await act(async () => services.location.emitFix(point));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("opens a Big 5 report on the species in one tap", async () => {
    await startWalk();

    await pressControl("button", "Report: Chough");

    expect(screen).toHavePathnameWithParams("/report/new?type=safariBig5&speciesId=chough");
  });

  it("returns to the walk from My Reports", async () => {
    await startWalk();
    await act(async () => returnToMyReports());

    await pressControl("button", "Back to your walk");

    expect(screen).toHavePathname(`/routes/${ROUTE_ID}/follow`);
  });

  it("offers no walk on My Reports during a trip without a route", async () => {
    await renderApp("/reports");

    await act(() => startTrip());

    expect(screen.queryByRole("button", { name: "Back to your walk" })).toBeNull();
  });

  it("can still end the trip after an editor removes the route", async () => {
    await startWalk();

    await act(async () => setContent({ ...getContent(), routes: [] }));

    expect(screen.getByRole("button", { name: "End trip" })).toBeOnTheScreen();
  });

  it("asks before replacing another trip", async () => {
    await renderApp(`/routes/${ROUTE_ID}`);
    await act(() => startTrip());

    await pressControl("button", "Start walk");

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Switch to this walk?" }),
    );
  });
});

describe("the 360° viewer", () => {
  const emitMessage = (message) => act(async () => services.WebView.emitMessage(message));
  const terminateProcess = () => act(async () => services.WebView.terminateProcess());

  async function openScene() {
    await renderApp("/scenes/porthor");
    await emitMessage({ type: "ready" });
    await emitMessage({ type: "shown", imageUrl: "bundled:porthor-now" });
  }

  it("sends each version's image to the same page", async () => {
    await openScene();

    await pressControl("radio", "Changed");

    expect(services.WebView.onMount).toHaveBeenCalledTimes(1);
    expect(services.WebView.postedMessages).toMatchObject([
      { imageUrl: "bundled:porthor-now", imageBase64: "AID/" },
      { imageUrl: "bundled:porthor-changed", imageBase64: "AID/" },
    ]);
  });

  it("discards an image that is read after the user has switched back", async () => {
    await openScene();
    let resolveRead;
    services.files.readAsset.mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
    await pressControl("radio", "Changed");
    await pressControl("radio", "Now");

    await act(async () => resolveRead(zipSync({ "image.webp": Uint8Array.of(1) })));

    expect(services.WebView.postedMessages.at(-1).imageBase64).toBe("AID/");
  });

  it("restarts at the same angle after the page's process is terminated", async () => {
    await openScene();
    await emitMessage({ type: "angleChanged", angle: ANGLE });

    await terminateProcess();
    await emitMessage({ type: "ready" });

    expect(services.WebView.onMount).toHaveBeenCalledTimes(2);
    expect(services.WebView.postedMessages[1].initialAngle).toEqual(ANGLE);
  });

  it("waits for Retry after a third termination", async () => {
    await openScene();
    for (let count = 0; count < 3; count++) await terminateProcess();

    await pressControl("button", "Retry");

    expect(services.WebView.onMount).toHaveBeenCalledTimes(4);
  });

  it("fails if the page has not started after 20 s", async () => {
    await renderApp("/scenes/porthor");

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(screen.getByText(/^The 360° view stopped working/)).toBeOnTheScreen();
  });

  it("explains that an editor's panorama needs a signal", async () => {
    updateItems("scenes", { nowImageUrl: `/media/${"a".repeat(64)}` });
    await renderApp("/scenes/porthor");

    await emitMessage({ type: "ready" });

    expect(screen.getByText(/^This picture isn’t on your phone yet/)).toBeOnTheScreen();
  });

  it("turns the short way when the phone passes through 180°", async () => {
    await openScene();
    await pressControl("button", "Look round by moving your phone");

    services.motion.emitRotation({ alphaRad: 3.1, betaRad: Math.PI / 2, gammaRad: 0 });
    services.motion.emitRotation({ alphaRad: -3.1, betaRad: Math.PI / 2, gammaRad: 0 });

    expect(services.WebView.postedMessages.slice(1)).toMatchObject([
      { yawDeltaDeg: 0 },
      { yawDeltaDeg: expect.closeTo(-4.77) },
    ]);
  });

  it("releases the sensors when motion control is switched off", async () => {
    await openScene();
    await pressControl("button", "Look round by moving your phone");

    await pressControl("button", "Stop following your phone’s movement");

    expect(services.motion.listeners.size).toBe(0);
  });

  it("offers no motion control on a phone without the sensors", async () => {
    services.motion.isAvailable.mockResolvedValue(false);

    await openScene();

    expect(screen.queryByRole("button", { name: "Look round by moving your phone" })).toBeNull();
  });
});
