import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { afterEach, beforeAll, describe, expect, it, vi } from "vitest";

import createConfig from "../../mobile/app.config";

afterEach(() => vi.unstubAllEnvs());

it.each([
  ["production", ""],
  ["production", "http://api.example.org"],
  ["preview", "http://api.example.org"],
])("refuses a %s build whose API address is '%s'", (variant, apiUrl) => {
  vi.stubEnv("APP_VARIANT", variant);
  vi.stubEnv("EXPO_PUBLIC_API_URL", apiUrl);

  expect(createConfig).toThrow("requires an https address in EXPO_PUBLIC_API_URL");
});

it("refuses an Android build on EAS without a Google Maps key", () => {
  vi.stubEnv("EAS_BUILD_PLATFORM", "android");
  vi.stubEnv("GOOGLE_MAPS_API_KEY", "");

  expect(createConfig).toThrow("requires GOOGLE_MAPS_API_KEY");
});

it("refuses an unknown variant", () => {
  vi.stubEnv("APP_VARIANT", "prod");

  expect(createConfig).toThrow('received "prod"');
});

it("omits the router's sitemap screen", () => {
  expect(createConfig().plugins).toContainEqual(["expo-router", { sitemap: false }]);
});

describe("the introspected production config", () => {
  let ios;
  let android;

  beforeAll(async () => {
    const env = {
      ...process.env,
      APP_VARIANT: "production",
      EXPO_PUBLIC_API_URL: "https://api.example.org",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    };
    const { stdout } = await promisify(execFile)(
      "npx",
      ["expo", "config", "--type", "introspect", "--json"],
      { cwd: "mobile", env },
    );
    ({ ios, android } = JSON.parse(stdout)._internal.modResults);
  });

  it("requests only the Android permissions that the app uses", () => {
    const permissions = android.manifest.manifest["uses-permission"]
      .filter((permission) => permission.$["tools:node"] !== "remove")
      .map((permission) => permission.$["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "VIBRATE",
    ]);
  });

  it("explains only the iOS permissions that the app uses, each in both languages", () => {
    // expo-dev-client removes its local network text from a release build.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = ios.infoPlist;
    const usageTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    const bilingualText = expect.stringMatching(/^Mae Glannau.+\n\nGlannau .+$/);

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: bilingualText,
      NSLocationAlwaysAndWhenInUseUsageDescription: bilingualText,
      NSLocationAlwaysUsageDescription: bilingualText,
      NSLocationWhenInUseUsageDescription: bilingualText,
      NSMotionUsageDescription: bilingualText,
      NSPhotoLibraryUsageDescription: bilingualText,
    });
  });

  it("enables background location and processing on iOS", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(["location", "processing"]),
    );
  });

  it("is entitled to time-sensitive notifications and not to remote push", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });
});
