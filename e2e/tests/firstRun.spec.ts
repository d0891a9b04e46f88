import { expect } from "@playwright/test";

import { openApp } from "../support/app";
import { test } from "../support/test";

function openFreshInstall(page, path = "/") {
  return openApp(page, {
    path,
    preferences: { hasCompletedOnboarding: false },
    device: {
      isOnline: false,
      locationPermission: "undetermined",
      notificationPermission: "undetermined",
    },
  });
}

test("acceptance check 1: choosing Welsh on a fresh offline install labels the Home tiles in Welsh", async ({
  page,
}) => {
  await openFreshInstall(page);

  await page.getByRole("button", { name: "Cymraeg" }).click();
  await page.getByRole("button", { name: "Nid nawr" }).click();

  for (const name of [
    "Map, Cynllunio",
    "Bywyd gwyllt",
    "Adrodd",
    "Codau",
    "Archaeoleg",
    "Rhywogaethau goresgynnol",
    "Llanw a thrai, Sir Benfro yn unig",
    "Daeareg a diwydiant, Sir Benfro yn unig",
    "Saffari",
  ]) {
    await expect(page.getByRole("button", { name })).toBeVisible();
  }
});

test("a link that started the app opens after the first run", async ({ page }) => {
  await openFreshInstall(page, "/species/puffin");

  await page.getByRole("button", { name: "English" }).click();
  await page.getByRole("button", { name: "Not now" }).click();

  await expect(page.getByRole("heading", { name: "Puffin", exact: true })).toBeVisible();
});

test("the first run after Clear data leads to Home", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  page.on("dialog", (dialog) => dialog.accept());

  await page.getByRole("button", { name: "Clear data" }).click();
  await page.getByRole("button", { name: "English" }).click();
  await page.getByRole("button", { name: "Not now" }).click();

  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});
