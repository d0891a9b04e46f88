import AsyncStorage from "@react-native-async-storage/async-storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
// expo-router's testing library installs this mock. It lacks useReducedMotion, and the bottom sheet
// needs makeMutable to return a shared value.
jest.mock("react-native-reanimated/mock", () => {
  const reanimated = jest.requireActual("react-native-reanimated/mock");
  return { ...reanimated, makeMutable: reanimated.useSharedValue, useReducedMotion: () => false };
});

// Tests provoke failures on purpose, and their logs would bury the results.
beforeEach(() => void jest.spyOn(console, "warn").mockImplementation(() => {}));
beforeEach(() => AsyncStorage.clear());
