import Constants from "expo-constants";

const DEVELOPMENT_API_PORT = 3000;

/**
 * Returns `EXPO_PUBLIC_API_URL`, which app.config.ts requires of a release build.
 * A development build without it uses the computer that serves its JavaScript.
 */
export function getApiBaseUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, "");

  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
