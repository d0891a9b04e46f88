import { MINUTE_MS } from "@glannau/core/time/durations";

import { refreshLocationPermission } from "@/location/locationStore";
import { searchForPosition } from "@/reports/form/gpsSearch";

import { installTestServices } from "../../support/services";

async function startSearch() {
  jest.useFakeTimers();
  const { location } = installTestServices();
  await refreshLocationPermission();
  const accuraciesM = [];
  const onTimeout = jest.fn();
  searchForPosition((fix) => accuraciesM.push(fix.accuracyM), onTimeout);
  const emitFix = (accuracyM, timestampMs = Date.now()) =>
    location.emitFix({ lat: 51.7325, lon: -5.2505, accuracyM, timestampMs });
  return { accuraciesM, onTimeout, emitFix };
}

it("waits for a fresh fix when the cached one is 20 minutes old", async () => {
  const { accuraciesM, emitFix } = await startSearch();

  emitFix(5, Date.now() - 20 * MINUTE_MS);
  emitFix(40);

  expect(accuraciesM).toEqual([40]);
});

it("ignores a less accurate fix", async () => {
  const { accuraciesM, emitFix } = await startSearch();

  emitFix(8);
  emitFix(65);

  expect(accuraciesM).toEqual([8]);
});

it.each([
  [12, [12]],
  [1400, [1400, 5]],
])(
  "after a fix of ±%i m and one of ±5 m a minute later, has taken %j",
  async (firstAccuracyM, expected) => {
    const { accuraciesM, emitFix } = await startSearch();

    emitFix(firstAccuracyM);
    jest.advanceTimersByTime(MINUTE_MS);
    emitFix(5);

    expect(accuraciesM).toEqual(expected);
  },
);

it("ignores a fix taken after the app was suspended for two hours", async () => {
  const { accuraciesM, emitFix } = await startSearch();

  emitFix(5, Date.now() + 120 * MINUTE_MS);

  expect(accuraciesM).toEqual([]);
});

it("times out after 3 minutes without a fix", async () => {
  const { onTimeout } = await startSearch();

  jest.advanceTimersByTime(3 * MINUTE_MS);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
