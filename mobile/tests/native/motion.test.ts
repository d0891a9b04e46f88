import nativeModule from "expo-sensors/build/ExponentDeviceMotion";

import { nativeMotion } from "@/native/motion";

jest.mock("expo-sensors/build/ExponentDeviceMotion", () => ({
  isAvailableAsync: jest.fn(async () => false),
  setUpdateInterval: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));
// The package loads every sensor, and jest-expo has no mock of this Android-only one.
jest.mock("expo-sensors/build/ExpoLightSensor", () => ({}));

function emitMeasurement(measurement) {
  nativeModule.addListener.mock.lastCall[1](measurement);
}

beforeEach(() => jest.clearAllMocks());

it("is unavailable on a phone without the sensors", async () => {
  expect(await nativeMotion.isAvailable()).toBe(false);
});

it("reports the rotation in radians", () => {
  const listener = jest.fn();
  nativeMotion.watchRotation(listener);

  emitMeasurement({ rotation: { alpha: 0, beta: 0, gamma: 0, timestamp: 4 } });
  emitMeasurement({ rotation: { alpha: 0.1, beta: 1.2, gamma: -0.3, timestamp: 5 } });

  expect(listener).toHaveBeenCalledWith({ alphaRad: 0.1, betaRad: 1.2, gammaRad: -0.3 });
});

it("skips a measurement that has no rotation yet", () => {
  const listener = jest.fn();
  nativeMotion.watchRotation(listener);

  emitMeasurement({ interval: 16, orientation: 0 });

  expect(listener).not.toHaveBeenCalled();
});

it("skips the rotation that Android repeats from the previous subscription", () => {
  const listener = jest.fn();
  const staleMeasurement = { rotation: { alpha: 2, beta: 1, gamma: 0, timestamp: 1 } };
  nativeMotion.watchRotation(listener);

  emitMeasurement(staleMeasurement);
  emitMeasurement(staleMeasurement);

  expect(listener).not.toHaveBeenCalled();
});

it("asks for one measurement a frame", () => {
  nativeMotion.watchRotation(jest.fn());

  expect(nativeModule.setUpdateInterval).toHaveBeenCalledWith(15);
});

it("removes the native listener on unsubscribe", () => {
  nativeMotion.watchRotation(jest.fn())();

  expect(nativeModule.addListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});
