import { isPointInBounds } from "@glannau/core/geo/bounds";
import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Polygon } from "react-native-maps";

import { getContent, setContent } from "@/content/contentStore";
import { setLatestFix } from "@/location/locationStore";
import { resetMapLayers, setLayerVisibility } from "@/map/mapLayersStore";
import { NativeMapView } from "@/native/NativeMapView";
import { showOnMap } from "@/ui/showOnMap";
import { resetPlanningDate, setPlanningDate } from "@/zones/planningDate";

import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({
  __esModule: true,
  default: {},
}));

const BUNDLED_CONTENT = getContent();
const MARLOES = { lat: 51.7305, lon: -5.1955 };
const LLANDUDNO = { lat: 53.32, lon: -3.83 };
const CARDIGAN_BAY = { lat: 52.6, lon: -4.9 };
const MARLOES_SEAL_BEACH = { lat: 51.7305, lon: -5.2454 };
const CARMARTHEN = { lat: 51.856, lon: -4.312 };
const LONDON = { lat: 51.5, lon: -0.12 };

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-09-11T08:41:00Z") });
  services = installTestServices();
  setLatestFix(undefined);
  setContent(BUNDLED_CONTENT);
  await Promise.all([resetMapLayers(), resetPlanningDate()]);
});

function findPolygon(zoneId) {
  return services.MapView.getProps().polygons.find(({ id }) => id === zoneId);
}

function getVisiblePoints() {
  const { initialBounds: cameraBounds } = services.MapView.getProps();
  return [MARLOES, LLANDUDNO, LONDON].filter((point) => isPointInBounds(point, cameraBounds));
}

function emitFix(point) {
  return act(async () => {
    jest.advanceTimersByTime(5000);
    services.location.emitFix(point);
  });
}

/** Runs `action`, then waits for the animation frame in which a sheet mounts. */
async function runAndAwaitSheet(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(50));
}

function tapMap(point) {
  return runAndAwaitSheet(() => services.MapView.getProps().onPress(point));
}

function pressButton(name) {
  return runAndAwaitSheet(() => fireEvent.press(screen.getByLabelText(name)));
}

it("acceptance check 4: draws the zones and says that alerts are off when location is denied", async () => {
  services.location.setPermission({ access: "denied" });
  await renderApp("/map");

  expect(await screen.findByText(/alerts are off/i)).toBeOnTheScreen();
  expect(findPolygon("marloes-seals")).toMatchObject({ fillColor: "#7A4BB047" });
  expect(getVisiblePoints()).toEqual([MARLOES, LLANDUDNO]);
});

describe("a tap", () => {
  beforeEach(() => renderApp("/map"));

  it("opens Zone Detail inside one zone", async () => {
    await tapMap(CARDIGAN_BAY);

    expect(screen).toHaveSearchParams({ zoneId: "aberporth-bay" });
    expect(screen.getByText("Check firing times")).toBeOnTheScreen();
  });

  it("opens the zone that the user chooses where several overlap", async () => {
    await tapMap(MARLOES_SEAL_BEACH);

    await pressButton(/^Skomer Marine Conservation Zone/);

    expect(screen).toHaveSearchParams({ zoneId: "skomer-mcz" });
    expect(screen.queryByText("More than one zone here")).toBeNull();
  });

  it("closes Zone Detail outside every zone", async () => {
    await tapMap(CARDIGAN_BAY);

    await tapMap(LONDON);

    expect(screen.queryByText("Check firing times")).toBeNull();
  });
});

describe("a link from a pushed screen", () => {
  async function pushScreenAndShowOnMap(target) {
    await runAndAwaitSheet(() => router.push("/privacy"));
    await runAndAwaitSheet(() => showOnMap(target));
  }

  it("replaces the selected zone with a pin", async () => {
    await renderApp("/map?zoneId=aberporth-bay");

    await pushScreenAndShowOnMap(LLANDUDNO);

    expect(screen.queryByText("Check firing times")).toBeNull();
    expect(screen.getByLabelText("The place you chose")).toBeOnTheScreen();
    expect(getVisiblePoints()).toEqual([LLANDUDNO]);
  });

  it("reopens a zone that the user has closed", async () => {
    await renderApp("/map");
    await pushScreenAndShowOnMap({ zoneId: "aberporth-bay" });
    await pressButton("Close");

    await pushScreenAndShowOnMap({ zoneId: "aberporth-bay" });

    expect(screen.getByText("Check firing times")).toBeOnTheScreen();
  });
});

describe("the camera", () => {
  it("moves to the first fix if it is near the Welsh coast", async () => {
    await renderApp("/map");

    await emitFix(MARLOES);

    expect(getVisiblePoints()).toEqual([MARLOES]);
  });

  it("includes the nearest zone if the first fix is inland", async () => {
    await renderApp("/map");

    await emitFix(CARMARTHEN);

    const { initialBounds: cameraBounds } = services.MapView.getProps();
    expect(getVisiblePoints()).toEqual([]);
    expect(getPolygonIndex(BUNDLED_CONTENT.zones).findInBounds(cameraBounds)).not.toHaveLength(0);
  });

  it("stays on the whole coast if the first fix is in London", async () => {
    await renderApp("/map");

    await emitFix(LONDON);

    expect(getVisiblePoints()).toEqual([MARLOES, LLANDUDNO]);
  });

  it("ignores a first fix that arrives after the user has panned", async () => {
    await renderApp("/map");
    services.MapView.getProps().onPan();

    await emitFix(MARLOES);

    expect(getVisiblePoints()).toEqual([MARLOES, LLANDUDNO]);
  });

  it("stays on a linked position when a fix arrives", async () => {
    await renderApp("/map?lat=53.32&lon=-3.83");

    await emitFix(MARLOES);

    expect(getVisiblePoints()).toEqual([LLANDUDNO]);
  });

  it("moves to the next fix after a press of the locate button", async () => {
    await renderApp("/map?lat=53.32&lon=-3.83");
    await act(async () => fireEvent.press(screen.getByLabelText("Show my position")));

    await emitFix(MARLOES);

    expect(getVisiblePoints()).toEqual([MARLOES]);
  });
});

describe("the planning date", () => {
  it("fills only the zones that are in season on the chosen day", async () => {
    await renderApp("/map");
    fireEvent.press(screen.getByLabelText("Today, 11 Sep. Change the planning date"));

    await act(async () =>
      services.DatePicker.mock.lastCall[0].onConfirm(new Date("2028-05-06T11:00:00Z")),
    );

    expect(findPolygon("skomer-wick").fillColor).toBe("#A85A0047");
    expect(findPolygon("marloes-seals").fillColor).toBe("#7A4BB000");
  });

  it("does not hide from Zone Detail that a zone is in season today", async () => {
    await setPlanningDate(new Date("2028-05-06T11:00:00Z"));

    await renderApp("/zones/marloes-seals");

    expect(screen.getByText("Out of season until 1 Aug")).toBeOnTheScreen();
    expect(screen.getByText("In season today")).toBeOnTheScreen();
  });

  it("returns to today once the stored day has passed", async () => {
    await setPlanningDate(new Date("2027-09-10T11:00:00Z"));

    await renderApp("/map");

    expect(screen.getByLabelText(/^Today, 11 Sep/)).toBeOnTheScreen();
  });
});

it("marks only the zones that are in season", async () => {
  const zones = BUNDLED_CONTENT.zones.filter(({ id }) =>
    ["marloes-seals", "south-stack"].includes(id),
  );
  setContent({ ...BUNDLED_CONTENT, zones, routes: [], sites: [] });

  await renderApp("/map");

  expect(services.MapView.getProps().markers).toMatchObject([{ id: "zone-marloes-seals" }]);
});

it("labels a zone's outline as indicative", async () => {
  await renderApp("/zones/marloes-seals");

  expect(screen.getByText("Indicative boundary. Not for navigation.")).toBeOnTheScreen();
});

it("links a seal zone to the paddling code as well as its own", async () => {
  await renderApp("/zones/ramsey-seals");

  await pressButton("Paddling");

  expect(screen).toHavePathname("/codes/paddling");
});

it("suggests another query when no zone name matches", async () => {
  await renderApp("/zones");

  fireEvent.changeText(screen.getByPlaceholderText("Zone name"), "zzzz");

  expect(screen.getByText(/^No zone has that name/)).toBeOnTheScreen();
});

it("draws a linked zone although its type is hidden", async () => {
  await setLayerVisibility("seal", false);

  await renderApp("/map?zoneId=marloes-seals");

  expect(findPolygon("marloes-seals")).toBeDefined();
  expect(findPolygon("skomer-seals")).toBeUndefined();
});

it("opens a site from its marker", async () => {
  const [site] = BUNDLED_CONTENT.sites;
  setContent({ ...BUNDLED_CONTENT, zones: [], routes: [], sites: [site] });
  await renderApp("/map");

  fireEvent.press(screen.getByLabelText(site.nameEn));

  expect(screen).toHavePathname(`/sites/${site.id}`);
});

it("opens a safari route from its marker", async () => {
  const [route] = BUNDLED_CONTENT.routes;
  setContent({ ...BUNDLED_CONTENT, zones: [], routes: [route], sites: [] });
  await renderApp("/map");

  fireEvent.press(screen.getByLabelText(`Safari route: ${route.nameEn}`));

  expect(screen).toHavePathname(`/routes/${route.id}`);
});

it("re-renders no native zone polygon on a GPS fix", async () => {
  services = installTestServices({ MapView: NativeMapView });
  const renderPolygon = jest.spyOn(Polygon.prototype, "render");
  await renderApp("/map");
  fireEvent(screen.getByLabelText("Map of the Welsh coast and its zones"), "mapReady");
  expect(renderPolygon).toHaveBeenCalled();
  renderPolygon.mockClear();

  await emitFix(MARLOES);
  await emitFix({ lat: 51.7306, lon: -5.1956 });

  expect(screen.UNSAFE_getAllByProps({ identifier: "user-position" })[0].props.coordinate).toEqual({
    latitude: 51.7306,
    longitude: -5.1956,
  });
  expect(renderPolygon).not.toHaveBeenCalled();
});
