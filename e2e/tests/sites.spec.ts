import { expect } from "@playwright/test";

import { openApp } from "../support/app";
import { test } from "../support/test";

test("a category lists its sites nearest first", async ({ page }) => {
  await openApp(page, { path: "/archaeology" });

  await page.getByRole("radio", { name: "Ancient forests" }).click();

  await expect(page.getByRole("button", { name: /\d km/ })).toHaveText([
    /Freshwater West/,
    /Borth/,
    /Tywyn/,
    /Goldcliff/,
  ]);
});

test("a marker on the map opens Site Detail", async ({ page }) => {
  await openApp(page, { path: "/geology" });
  await page.getByRole("button", { name: "Show the map" }).click();
  await page.getByRole("radio", { name: "Mills" }).click();

  await page.getByRole("button", { name: "Carew Tidal Mill" }).click();

  await expect(page.getByText("the only intact tide mill in Wales")).toBeVisible();
});

test("a site's tides open the Tides screen at its port and the planning date", async ({ page }) => {
  await openApp(page, {
    path: "/sites/goodwick-wreck",
    storage: { planningDate: { date: "2027-10-31" } },
  });

  await page.getByRole("button", { name: "Tides: Fishguard. Sunday 31 October" }).click();

  await expect(
    page.getByRole("radio", { name: "Sunday 31 October", checked: true }),
  ).toBeInViewport();
  await expect(page.getByRole("group", { name: "High water, 07:53, 5.0 m" })).toBeVisible();
});

test("Report condition opens an archaeology report on the site", async ({ page }) => {
  await openApp(page, { path: "/sites/albion" });

  await page.getByRole("button", { name: "Report condition" }).click();

  await expect(page.getByRole("radio", { name: "Archaeology" })).toBeChecked();
  await expect(page.getByRole("button", { name: "Paddle steamer Albion" })).toBeVisible();
});

test("Report a new find opens an archaeology report on a new site", async ({ page }) => {
  await openApp(page, { path: "/archaeology" });

  await page.getByRole("button", { name: "Report a new find" }).click();

  await expect(page.getByRole("button", { name: /^A new site/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Archaeology" })).toBeChecked();
});

test("a card labels a shared illustration as a typical site", async ({ page }) => {
  await openApp(page, { path: "/archaeology" });

  await expect(page.getByRole("button", { name: "Paddle steamer Albion" })).toContainText(
    "Typical site",
  );
});

test("a site opens the main map at its position", async ({ page }) => {
  await openApp(page, { path: "/sites/helvetia" });

  await page.getByRole("button", { name: "Show on the main map" }).click();

  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Helvetia, Rhossili" })).toBeInViewport();
});
