import { canOpenURL } from "expo-linking";
import Toast from "react-native-toast-message";

import { openLink } from "@/ui/openLink";

jest.mock("expo-linking", () => ({
  openURL: jest.fn().mockRejectedValue(new Error("Unable to open URL")),
  canOpenURL: jest.fn(),
}));
jest.mock("expo-router", () => ({}));
jest.mock("react-native-toast-message", () => ({ show: jest.fn() }));
jest.useFakeTimers();

beforeEach(() => void Toast.show.mockClear());

it("shows no error when the user cancels the call prompt", async () => {
  canOpenURL.mockResolvedValue(true);

  openLink("tel:101");
  await jest.runAllTimersAsync();

  expect(Toast.show).not.toHaveBeenCalled();
});

it("shows an error when the device cannot make calls", async () => {
  canOpenURL.mockResolvedValue(false);

  openLink("tel:101");
  await jest.runAllTimersAsync();

  expect(Toast.show).toHaveBeenCalledWith(expect.objectContaining({ type: "error" }));
});
