import { renderHook } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { BackHandler, Platform } from "react-native";

import { useHardwareBack } from "@/ui/useHardwareBack";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));
jest.replaceProperty(Platform, "OS", "android");
const addEventListener = jest.spyOn(BackHandler, "addEventListener");

beforeEach(() => void addEventListener.mockClear());

/** Returns true if a listener consumed the press. */
function pressBack() {
  return addEventListener.mock.calls.some(([_eventName, listener]) => listener());
}

it("calls onBack in place of navigating", () => {
  const onBack = jest.fn();
  useIsFocused.mockReturnValue(true);
  renderHook(() => useHardwareBack(true, onBack));

  expect(pressBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

it("leaves the press to the navigator while another screen has focus", () => {
  useIsFocused.mockReturnValue(false);
  renderHook(() => useHardwareBack(true, jest.fn()));

  expect(pressBack()).toBe(false);
});
