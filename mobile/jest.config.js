// Packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "geodesy",
  "@shopify/flash-list",
  "standard-navigation",
  "flatbush",
  "flatqueue",
  "geolib",
  "kdbush",
  "suncalc",
  "supercluster",
];

export default {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  })),
};
