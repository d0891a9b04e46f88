import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/findChromium";

const BUILT_PREVIEW_PORT = 8083;

/** A running `npm run dev` preview. Without it, the tests build the preview and serve it. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  projects: [
    { name: "browser", testDir: "e2e/tests" },
    { name: "screenshots", testDir: "e2e/screens", testMatch: "*.ts" },
  ],
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${BUILT_PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    // Far from Wales, so that a date in the phone's time zone fails a test.
    timezoneId: "America/New_York",
    // The 360° viewer needs WebGL, which a machine without a GPU provides in software.
    launchOptions: { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build && npm run serve -- --port ${BUILT_PREVIEW_PORT}`,
        cwd: "dev",
        port: BUILT_PREVIEW_PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      },
});
