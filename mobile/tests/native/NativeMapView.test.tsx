import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Image, Platform } from "react-native";
import MapView, { Marker, Polygon, Polyline, UrlTile } from "react-native-maps";

import { NativeMapView } from "@/native/NativeMapView";

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({
  __esModule: true,
  default: {},
}));

const BOUNDS = { west: -5.4, south: 51.6, east: -5.2, north: 51.8 };
const REGION = { latitude: 51.7, longitude: -5.3, latitudeDelta: 0.2, longitudeDelta: 0.2 };
const OUTER_RING = [
  [-5.4, 51.6],
  [-5.2, 51.6],
  [-5.3, 51.8],
  [-5.4, 51.6],
];
const HOLE = [
  [-5.31, 51.69],
  [-5.29, 51.69],
  [-5.3, 51.71],
  [-5.31, 51.69],
];
const MARKER = {
  id: "skomer",
  point: { lat: 51.7365, lon: -5.296 },
  image: { uri: "seal.png" },
  sizePt: 44,
  label: "Skomer",
  zIndex: 1,
};

function createPolygon(polygon) {
  return { id: "zone", polygon, fillColor: "#7A4BB033", strokeColor: "#7A4BB0", strokeWidth: 2 };
}

function renderMap(overrides = {}, { isReady = true } = {}) {
  const props = {
    ref: createRef(),
    base: "platform",
    colorScheme: "light",
    backgroundColor: "#D9DCDC",
    initialBounds: BOUNDS,
    minZoom: 6,
    maxZoom: 14,
    height: 800,
    bottomInset: 0,
    polygons: [],
    lines: [],
    markers: [],
    accessibilityLabel: "Map",
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onBoundsChange: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  if (isReady) emitMapEvent("mapReady");
  return props;
}

function emitMapEvent(eventName, nativeEvent = {}) {
  fireEvent(screen.getByLabelText("Map"), eventName, { nativeEvent });
}

const getProps = (componentType) => screen.UNSAFE_getByType(componentType).props;

const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion").mockImplementation();
beforeEach(() => animateToRegion.mockClear());

describe("base", () => {
  it("draws no tiles over the platform's map", () => {
    renderMap();

    expect(getProps(MapView).mapType).toBe("standard");
    expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
  });

  it("reads bundled tiles from their directory only, under the polygons", () => {
    renderMap({ base: "bundled", tileDirectory: "file:///basemap/light" });

    expect(getProps(UrlTile)).toMatchObject({
      tileCachePath: "file:///basemap/light",
      offlineMode: true,
      tileSize: 512,
      maximumNativeZ: 13,
      zIndex: -1,
    });
  });

  it("hides the platform's map in the way that the platform supports", () => {
    renderMap({ base: "bundled", tileDirectory: "file:///basemap/light" });

    expect([getProps(MapView).mapType, getProps(UrlTile).shouldReplaceMapContent]).toEqual(
      Platform.select({ ios: ["standard", true], android: ["none", false] }),
    );
  });
});

describe("shapes", () => {
  it("passes a polygon's holes, and leaves taps to the map", () => {
    renderMap({ polygons: [createPolygon({ type: "Polygon", coordinates: [OUTER_RING, HOLE] })] });

    expect(getProps(Polygon).holes[0][0]).toEqual({ latitude: 51.69, longitude: -5.31 });
    expect(getProps(Polygon).tappable).toBe(false);
  });

  it("draws each part of a MultiPolygon", () => {
    renderMap({
      polygons: [createPolygon({ type: "MultiPolygon", coordinates: [[OUTER_RING], [HOLE]] })],
    });

    expect(screen.UNSAFE_getAllByType(Polygon)).toHaveLength(2);
  });

  it("re-renders no polygon when a GPS fix moves a marker", () => {
    const props = renderMap({
      polygons: [createPolygon({ type: "Polygon", coordinates: [OUTER_RING] })],
      markers: [MARKER],
    });
    const polygonProps = getProps(Polygon);

    screen.rerender(
      <NativeMapView {...props} markers={[{ ...MARKER, point: { lat: 51.74, lon: -5.3 } }]} />,
    );

    expect(getProps(Marker).coordinate.latitude).toBe(51.74);
    expect(getProps(Polygon)).toBe(polygonProps);
  });

  it("gives a dashed line butt caps, without which Android draws dots", () => {
    const line = { type: "LineString", coordinates: OUTER_RING };
    renderMap({
      lines: [{ id: "route", line, strokeColor: "#0B5563", strokeWidth: 3, isDashed: true }],
    });

    expect(getProps(Polyline).lineDashPattern).toHaveLength(2);
    expect(getProps(Polyline).lineCap).toBe("butt");
  });
});

describe("markers", () => {
  it("draws the image as a child view on iOS and as the marker's image on Android", () => {
    renderMap({ markers: [MARKER] });

    expect([screen.UNSAFE_queryByType(Image)?.props.source, getProps(Marker).image]).toEqual(
      Platform.select({ ios: [MARKER.image, undefined], android: [undefined, MARKER.image] }),
    );
  });

  it("creates a marker again when its zIndex changes", () => {
    const props = renderMap({ markers: [MARKER] });
    const { instance } = screen.UNSAFE_getByType(Marker);

    screen.rerender(<NativeMapView {...props} markers={[{ ...MARKER, zIndex: 2 }]} />);

    expect(screen.UNSAFE_getByType(Marker).instance).not.toBe(instance);
  });

  it("reports a tap on a marker by its id", () => {
    const { onMarkerPress } = renderMap({ markers: [MARKER] });

    emitMapEvent("markerPress", { id: getProps(Marker).identifier });

    expect(onMarkerPress).toHaveBeenCalledWith("skomer");
  });
});

describe("taps", () => {
  const coordinate = { latitude: 51.7, longitude: -5.3 };

  it("reports the tapped point", () => {
    const { onPress } = renderMap();

    emitMapEvent("press", { coordinate, action: "press" });

    expect(onPress).toHaveBeenCalledWith({ lat: 51.7, lon: -5.3 });
  });

  it.each(["marker-press", "polygon-press"])("ignores a bubbled %s", (action) => {
    const { onPress } = renderMap();

    emitMapEvent("press", { coordinate, action });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe("camera", () => {
  it("holds a move until the native view is ready", () => {
    const { ref } = renderMap({}, { isReady: false });

    act(() => ref.current.showBounds({ ...BOUNDS, west: -4.2, east: -4 }, 350));
    emitMapEvent("mapReady");

    expect(animateToRegion.mock.calls).toEqual([[expect.objectContaining({ longitude: -4.1 }), 0]]);
  });

  it("repeats a move made while Android had detached the view", () => {
    const { ref } = renderMap();
    act(() => ref.current.showBounds({ ...BOUNDS, west: -4.2, east: -4 }, 350));

    emitMapEvent("mapReady");

    expect(animateToRegion.mock.lastCall).toEqual([
      expect.objectContaining({ longitude: -4.1 }),
      0,
    ]);
  });

  it("does not repeat a completed move when Android attaches the view again", () => {
    renderMap();
    emitMapEvent("regionChangeComplete", { region: REGION });

    emitMapEvent("mapReady");

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it("limits zoom by level on Android and by camera distance on iOS", () => {
    renderMap({ minZoom: 6, maxZoom: 14, height: 800 });

    const { minZoomLevel, maxZoomLevel, cameraZoomRange } = getProps(MapView);
    expect({ minZoomLevel, maxZoomLevel, ...cameraZoomRange }).toEqual(
      Platform.select({
        android: { minZoomLevel: 6, maxZoomLevel: 14 },
        ios: {
          minCenterCoordinateDistance: expect.closeTo(6150, -2),
          maxCenterCoordinateDistance: expect.closeTo(3_150_000, -4),
        },
      }),
    );
  });

  it("cuts the padded strip out of a requested region on Android only", () => {
    renderMap({ bottomInset: 400 });

    expect(animateToRegion.mock.lastCall[0].latitudeDelta).toBeCloseTo(
      Platform.select({ ios: 0.2, android: 0.1 }),
    );
  });

  it("reports the bounds of the whole view, padded strip included", () => {
    const { onBoundsChange } = renderMap({ bottomInset: 400 });

    emitMapEvent("regionChangeComplete", { region: REGION });

    expect(onBoundsChange.mock.lastCall[0].south).toBeCloseTo(
      Platform.select({ ios: 51.6, android: 51.4 }),
    );
  });
});
