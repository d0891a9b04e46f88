import Constants from "expo-constants";

import { getApiBaseUrl } from "@/native/apiBaseUrl";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = "";
  Constants.expoConfig = { hostUri: "192.168.1.20:8081" };
});

it.each([
  ["https://api.example.org", "https://api.example.org"],
  ["https://example.org/api/", "https://example.org/api"],
])("returns EXPO_PUBLIC_API_URL=%s as %s", (configuredUrl, expectedUrl) => {
  process.env.EXPO_PUBLIC_API_URL = configuredUrl;

  expect(getApiBaseUrl()).toBe(expectedUrl);
});

it.each([
  ["192.168.1.20:8081", "http://192.168.1.20:3000"],
  [undefined, "http://localhost:3000"],
])("maps Metro's hostUri %s to %s without EXPO_PUBLIC_API_URL", (hostUri, expectedUrl) => {
  Constants.expoConfig = { hostUri };

  expect(getApiBaseUrl()).toBe(expectedUrl);
});
