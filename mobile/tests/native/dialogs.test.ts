import { Alert, Linking } from "react-native";

import { nativeDialogs } from "@/native/dialogs";

function showConfirmation(overrides = {}) {
  const showAlert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const result = nativeDialogs.requestConfirmation({
    title: "Delete this report?",
    message: "You can’t get it back.",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
    ...overrides,
  });
  const [title, message, buttons, options] = showAlert.mock.lastCall;
  return { result, title, message, buttons, options };
}

it.each([
  [true, "destructive"],
  [undefined, "default"],
])("shows Cancel, then a button that isDestructive=%s styles as %s", (isDestructive, style) => {
  expect(showConfirmation({ isDestructive })).toMatchObject({
    title: "Delete this report?",
    message: "You can’t get it back.",
    buttons: [
      { text: "Cancel", style: "cancel" },
      { text: "Delete", style },
    ],
  });
});

it.each([
  ["Delete", true],
  ["Cancel", false],
])("resolves a press on %s to %s", async (label, expected) => {
  const { result, buttons } = showConfirmation();

  buttons.find(({ text }) => text === label).onPress();

  expect(await result).toBe(expected);
});

it("resolves to false when Android's back button dismisses the dialog", async () => {
  const { result, options } = showConfirmation();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await result).toBe(false);
});

it("opens the app's page in the system settings", async () => {
  await nativeDialogs.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
