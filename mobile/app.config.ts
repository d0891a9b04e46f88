import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

const VARIANTS = {
  development: {
    name: "Glannau Dev",
    applicationId: "cymru.glannau.app.dev",
    scheme: "glannau-dev",
  },
  preview: {
    name: "Glannau Preview",
    applicationId: "cymru.glannau.app.preview",
    scheme: "glannau-preview",
  },
  production: { name: "Glannau", applicationId: "cymru.glannau.app", scheme: "glannau" },
};

const TEAL = "#0B5563";
const LIGHT_BACKGROUND = "#F8F5EE";
const DARK_BACKGROUND = "#0A1A1F";

// iOS shows these in the phone's language, not the app's, so each text holds both.
const PERMISSION_TEXTS = {
  locationWhenInUse:
    "Mae Glannau’n defnyddio eich lleoliad i ddangos parthau gerllaw ac i leoli eich adroddiadau.\n\nGlannau uses your location to show nearby zones and to place your reports.",
  locationAlways:
    "Mae Glannau’n eich rhybuddio wrth i chi gyrraedd parth, hyd yn oed pan fydd yr ap ar gau.\n\nGlannau alerts you when you enter a zone, even when the app is closed.",
  camera:
    "Mae Glannau’n defnyddio’r camera i dynnu lluniau ar gyfer eich adroddiadau.\n\nGlannau uses the camera to take photos for your reports.",
  photos:
    "Mae Glannau’n ychwanegu’r lluniau rydych yn eu dewis at eich adroddiadau.\n\nGlannau adds the photos you choose to your reports.",
  motion:
    "Mae Glannau’n defnyddio symudiad y ffôn i edrych o gwmpas golygfeydd 360°.\n\nGlannau uses the phone’s motion to look round 360° scenes.",
};

/** Added by Expo's template or by a library, and unused here. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

const COLLECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "PreciseLocation",
  "PhotosorVideos",
  "OtherUserContent",
];

const ACCESSED_API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1"],
  DiskSpace: ["E174.1"],
  SystemBootTime: ["35F9.1"],
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

const plugins: ExpoConfig["plugins"] = [
  // The sitemap is a developer screen that a link could otherwise open in a release build.
  ["expo-router", { sitemap: false }],
  "expo-background-task",
  "expo-font",
  "expo-image",
  "@react-native-community/datetimepicker",
  [
    "expo-splash-screen",
    {
      image: "./assets/icons/splash.png",
      imageWidth: 160,
      backgroundColor: LIGHT_BACKGROUND,
      dark: { backgroundColor: DARK_BACKGROUND },
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission: PERMISSION_TEXTS.locationWhenInUse,
      locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.locationAlways,
      locationAlwaysPermission: PERMISSION_TEXTS.locationAlways,
      motionUsagePermission: PERMISSION_TEXTS.motion,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: "./assets/icons/notification.png",
    },
  ],
  ["expo-notifications", { icon: "./assets/icons/notification.png", color: TEAL }],
  [
    "expo-camera",
    {
      cameraPermission: PERMISSION_TEXTS.camera,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    "expo-image-picker",
    {
      photosPermission: PERMISSION_TEXTS.photos,
      cameraPermission: PERMISSION_TEXTS.camera,
      microphonePermission: false,
    },
  ],
  ["expo-sensors", { motionPermission: PERMISSION_TEXTS.motion }],
  ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
];

/** Returns the variant that `APP_VARIANT` names. Throws if its build would not work on a phone. */
function getVariant(): (typeof VARIANTS)["production"] {
  const variantName = process.env.APP_VARIANT ?? "development";
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (!Object.hasOwn(VARIANTS, variantName)) {
    throw new Error(
      `APP_VARIANT must be one of ${Object.keys(VARIANTS).join(", ")}; received "${variantName}"`,
    );
  }
  if (variantName !== "development" && !/^https:\/\/[^/\s]/.test(apiUrl)) {
    throw new Error(
      `A ${variantName} build requires an https address in EXPO_PUBLIC_API_URL; received "${apiUrl}"`,
    );
  }
  if (process.env.EAS_BUILD_PLATFORM === "android" && !process.env.GOOGLE_MAPS_API_KEY) {
    throw new Error(
      "An Android build requires GOOGLE_MAPS_API_KEY; the map view crashes without it",
    );
  }
  return VARIANTS[variantName as keyof typeof VARIANTS];
}

/** expo-notifications adds the remote push entitlement, but every notification here is local. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

export default function createConfig(): ExpoConfig {
  const { name, applicationId, scheme } = getVariant();
  return removePushEntitlement({
    name,
    scheme,
    slug: "glannau",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: TEAL,
    icon: "./assets/icons/icon.png",
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleLocalizations: ["en", "cy"] },
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
      privacyManifests,
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: "./assets/icons/adaptive.png",
        monochromeImage: "./assets/icons/monochrome.png",
        backgroundColor: TEAL,
      },
      permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins,
    experiments: { typedRoutes: true, reactCompiler: true },
  });
}
