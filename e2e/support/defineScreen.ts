import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { type AppState, openApp } from "./app";
import { test } from "./test";
import { createTranslator } from "./translate";

/** Long enough for a sheet's spring, an image's fade and unpacking the basemap. */
const ANIMATION_DURATION_MS = 900;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: "en-390", language: "en", phone: LARGE_PHONE, fontScale: 1 },
  { name: "cy-390", language: "cy", phone: LARGE_PHONE, fontScale: 1 },
  { name: "en-320", language: "en", phone: SMALL_PHONE, fontScale: 1 },
  { name: "cy-320", language: "cy", phone: SMALL_PHONE, fontScale: 1 },
  { name: "cy-large-text", language: "cy", phone: SMALL_PHONE, fontScale: 2 },
];

interface ScreenState extends AppState {
  /** Brings the opened app to the state to capture. */
  prepare?: (page: Page, t: TFunction, language: string) => Promise<unknown>;
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
}

/** Captures one screen or state in every variant and both themes, and checks it with axe. */
export function defineScreen(screenName: string, state: ScreenState) {
  for (const { name, language, phone, fontScale } of VARIANTS) {
    test(`${screenName} ${name}`, async ({ page }) => {
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets: phone.insets });
      await page.setViewportSize({ width: phone.width, height: phone.height });
      await openApp(page, {
        ...state,
        device: { ...state.device, fontScale },
        preferences: { ...state.preferences, language },
      });
      await state.prepare?.(page, await createTranslator(language), language);

      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.waitForFunction(() =>
          [...document.querySelectorAll(".leaflet-container img")].every((image) => image.complete),
        );
        await page.screenshot({ path: `screenshots/${screenName}/${name}-${colorScheme}.png` });
        if (name === "en-390") expect.soft(await findSeriousViolations(page)).toEqual([]);
      }
    });
  }
}
