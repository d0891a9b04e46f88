import { getBoundsCenter, WALES_BOUNDS } from "@glannau/core/geo/bounds";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { strToU8, zipSync } from "fflate";
import { createRef } from "react";

import { CoastMap } from "@/basemap/components/CoastMap";
import { checkIsOnline } from "@/network/connectionStore";
import {
  loadPreferences,
  resetPreferences,
  updatePreferences,
} from "@/preferences/preferencesStore";

import { installTestServices } from "../support/services";

const SKOMER = {
  id: "skomer",
  point: { lat: 51.7365, lon: -5.296 },
  icon: "seal",
  label: "Skomer",
};
const SKOKHOLM = {
  id: "skokholm",
  point: { lat: 51.698, lon: -5.277 },
  icon: "seabirdNesting",
  label: "Skokholm",
};
const SEA_PNG = Uint8Array.of(1, 2, 3);
const ARCHIVE = zipSync({
  "index.json": strToU8(JSON.stringify({ "11/990/680": "sea", "11/990/681": "sea" })),
  sea: SEA_PNG,
});

let services;

beforeEach(async () => {
  services = installTestServices();
  services.files.readAsset.mockResolvedValue(ARCHIVE);
  await loadPreferences();
  await resetPreferences();
  await checkIsOnline();
});

async function renderMap(props = {}) {
  render(<CoastMap initialBounds={WALES_BOUNDS} accessibilityLabel="Map" {...props} />);
  await act(async () => {});
}

async function disconnectNetwork() {
  services.network.setConnected(false);
  await act(checkIsOnline);
}

describe("base", () => {
  it("is the platform's map when online", async () => {
    await renderMap();

    expect(services.MapView.getProps()).toMatchObject({
      base: "platform",
      tileDirectory: undefined,
    });
  });

  it("is the bundled basemap, with its credit, when offline", async () => {
    await renderMap();

    await disconnectNetwork();

    expect(services.MapView.getProps()).toMatchObject({
      base: "bundled",
      tileDirectory: "file:///cache/basemap/light",
    });
    expect(
      screen.getByText("© OpenStreetMap contributors", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("is the bundled basemap online if the user chose it", async () => {
    await updatePreferences({ baseMap: "bundled" });

    await renderMap();

    expect(services.MapView.getProps().base).toBe("bundled");
  });

  it("keeps the camera when the base changes", async () => {
    const bounds = { west: -5.4, south: 51.6, east: -5.2, north: 51.8 };
    await renderMap();
    act(() => services.MapView.getProps().onBoundsChange(bounds));

    await disconnectNetwork();

    expect(services.MapView.getProps().initialBounds).toEqual(bounds);
  });
});

describe("unpacking", () => {
  it("writes a shared image to each of its tile paths, current theme first", async () => {
    services.tileStore.isComplete.mockReturnValue(false);

    await renderMap();

    expect(services.tileStore.writeTile.mock.calls).toEqual([
      ["light", "11/990/680", SEA_PNG],
      ["light", "11/990/681", SEA_PNG],
      ["dark", "11/990/680", SEA_PNG],
      ["dark", "11/990/681", SEA_PNG],
    ]);
  });

  it("does not read the archive when this version is already stored", async () => {
    await renderMap();

    expect(services.files.readAsset).not.toHaveBeenCalled();
  });

  describe("on a full disk", () => {
    beforeEach(async () => {
      services.tileStore.isComplete.mockReturnValue(false);
      services.tileStore.writeTile.mockImplementationOnce(() => {
        throw new Error("ENOSPC");
      });
      await updatePreferences({ baseMap: "bundled" });
      await renderMap({ markers: [SKOMER] });
    });

    it("explains the failure and still draws the markers", () => {
      expect(screen.getByText(/couldn’t prepare the offline map/)).toBeOnTheScreen();
      expect(screen.getByRole("button", { name: "Skomer" })).toBeOnTheScreen();
    });

    it("does not mark the tiles complete", () => {
      expect(services.tileStore.markComplete).not.toHaveBeenCalled();
    });

    it("lets the user close the message", () => {
      fireEvent.press(screen.getByRole("button", { name: "Close" }));

      expect(screen.queryByText(/couldn’t prepare the offline map/)).toBeNull();
    });

    it("shows the tiles after Retry", async () => {
      await act(async () => fireEvent.press(screen.getByRole("button", { name: "Retry" })));

      expect(services.MapView.getProps().tileDirectory).toBe("file:///cache/basemap/light");
    });
  });
});

describe("clusters", () => {
  it("merges markers that would overlap", async () => {
    await renderMap({ clusteredMarkers: [SKOMER, SKOKHOLM] });

    expect(screen.getByRole("button")).toHaveAccessibleName("Group of 2. Zoom in");
  });

  it("splits on a tap into markers that can be chosen", async () => {
    const onMarkerPress = jest.fn();
    await renderMap({ clusteredMarkers: [SKOMER, SKOKHOLM], onMarkerPress });

    fireEvent.press(screen.getByRole("button", { name: "Group of 2. Zoom in" }));
    fireEvent.press(screen.getByRole("button", { name: "Skokholm" }));

    expect(onMarkerPress.mock.calls).toEqual([[SKOKHOLM]]);
  });
});

describe("camera", () => {
  it("repeats a move made before the first layout, at the measured size", async () => {
    const ref = createRef();
    await renderMap({ ref });
    act(() => ref.current.centerOn(SKOMER.point, 10));

    fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 256, height: 200 } } });

    const [bounds] = services.MapView.showBounds.mock.lastCall;
    expect(getBoundsCenter(bounds).lon).toBeCloseTo(-5.296);
    expect(bounds.east - bounds.west).toBeCloseTo(360 / 1024, 5);
  });
});

it("passes a tap on the user's marker to the map beneath it", async () => {
  const onPress = jest.fn();
  await renderMap({ userPosition: { point: SKOMER.point }, onPress });

  fireEvent.press(screen.getByRole("button", { name: "Your position" }));

  expect(onPress).toHaveBeenCalledWith(SKOMER.point);
});

it("draws the user's dot under a marker at the same point", async () => {
  await renderMap({ markers: [SKOMER], userPosition: { point: SKOMER.point } });

  const [skomerMarker, userMarker] = services.MapView.getProps().markers;
  expect(userMarker.zIndex).toBeLessThan(skomerMarker.zIndex);
});
