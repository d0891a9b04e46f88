import { expect } from "@playwright/test";

import { openApp } from "../support/app";
import { createReportStorage } from "../support/reports";
import { test } from "../support/test";

test("acceptance check 4: with location denied, the map draws zones and says that alerts are off", async ({
  page,
}) => {
  await openApp(page, { device: { locationPermission: "denied" } });

  await page.getByRole("tab", { name: "Map" }).click();

  await expect(page.locator(".map-polygon-aberporth-bay")).toBeVisible();
  await expect(page.getByText(/alerts are off/i).last()).toBeVisible();
});

test("a tap where zones overlap offers each of them", async ({ page }) => {
  await openApp(page, { path: "/map?zoneId=skomer-seals" });
  await expect(page.getByText("In season until 30 Nov")).toBeInViewport();

  const polygon = page.locator(".map-polygon-skomer-seals");
  const { x, y, width, height } = await polygon.boundingBox();
  await page.mouse.click(x + width / 2, y + height * 0.95);

  await expect(page.getByRole("button", { name: /^Skomer seal beaches/ })).toBeVisible();
  await page.getByRole("button", { name: /^Skomer Marine Conservation Zone/ }).click();
  await expect(page.getByText(/^Byelaws forbid dredging/)).toBeInViewport();
});

test("a hidden zone type stays hidden after a restart", async ({ page }) => {
  await openApp(page, { path: "/map", device: { position: null } });
  await page.getByRole("button", { name: "Map layers" }).click();

  await page.getByRole("switch", { name: "Defence area" }).click();
  await page.reload();

  await expect(page.locator(".map-polygon-burry-inlet")).toBeVisible();
  await expect(page.locator(".map-polygon-aberporth-bay")).toHaveCount(0);
});

test("the layers sheet omits My reports until there is one", async ({ page }) => {
  await openApp(page, { path: "/map" });

  await page.getByRole("button", { name: "Map layers" }).click();

  await expect(page.getByRole("switch", { name: "Archaeology" })).toBeVisible();
  await expect(page.getByRole("switch", { name: "My reports" })).toHaveCount(0);
});

test("an open Zone Detail follows the planning date", async ({ page }) => {
  await openApp(page, { path: "/map?zoneId=skomer-wick" });
  await expect(page.getByText("Out of season until 1 Mar")).toBeInViewport();

  await page.getByRole("button", { name: "Change the planning date" }).click();
  await page.getByLabel("Date", { exact: true }).fill("2028-05-06");
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText("In season until 31 Jul")).toBeInViewport();
});

test("a zone opened from the list is still open after reading its code", async ({ page }) => {
  await openApp(page, { path: "/map?lat=51.73&lon=-5.25" });
  await page.getByRole("button", { name: "Zones in view" }).click();
  await page.getByRole("button", { name: /^Marloes Deer Park/ }).click();

  await page.getByRole("button", { name: "Read the code: Wildlife watching" }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  // The sheet that closed when the code opened may still be sliding out.
  const heading = page.getByRole("heading", { name: "Marloes Deer Park seal beaches" });
  await expect(heading).toHaveCount(1);
  await expect(heading).toBeInViewport();
});

test("the search opens a zone that is out of view", async ({ page }) => {
  await openApp(page, { path: "/map?lat=53.32&lon=-3.83" });
  await page.getByRole("button", { name: "Zones in view" }).click();
  await page.getByRole("button", { name: "Find a zone" }).click();

  await page.getByRole("searchbox").fill("ramsey");
  await page.getByRole("button", { name: /^Ramsey Sound/ }).click();

  await expect(page.getByRole("heading", { name: "Ramsey Sound" })).toBeInViewport();
  await expect(page.locator(".map-polygon-ramsey-sound")).toBeInViewport();
});

test("closing a zone's sheet restores the map's controls", async ({ page }) => {
  await openApp(page, { path: "/zones/marloes-seals" });
  await page.getByRole("button", { name: "Show on the map" }).click();

  await page.getByRole("button", { name: "Close" }).click();

  await expect(page.getByRole("button", { name: "Show my position" })).toBeVisible();
});

test("a report's marker opens the report", async ({ page }) => {
  await openApp(page, {
    path: "/map",
    device: { position: null },
    storage: {
      ...createReportStorage({ status: "sent" }),
      mapLayers: { hiddenLayers: ["zones", "archaeology", "geology"] },
    },
  });

  await page.getByRole("button", { name: /^My report: Grey seal/ }).click();

  await expect(page).toHaveURL("/report/report-1");
});
