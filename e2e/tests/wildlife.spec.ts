import { expect } from "@playwright/test";

import { openApp } from "../support/app";
import { test } from "../support/test";

async function describeChough(page) {
  await page.getByRole("radio", { name: "Land bird" }).click();
  await page.getByRole("button", { name: "Not sure, skip" }).click();
  await page.getByRole("radio", { name: "Like a rucksack" }).click();
  await page.getByRole("checkbox", { name: "Red" }).click();
  await page.getByRole("button", { name: "Show matches" }).click();
}

test("acceptance check 2: Species Detail re-renders in Welsh without a restart", async ({
  page,
}) => {
  await openApp(page, { path: "/wildlife" });
  await page.getByRole("button", { name: "Chough" }).click();
  await expect(page.getByText("Slim, curved red bill")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "Cymraeg" }).click();
  await page.getByRole("tab", { name: "Bywyd gwyllt" }).click();
  await page.getByRole("button", { name: "Brân goesgoch" }).click();

  await expect(page.getByRole("heading", { name: "Nodweddion adnabod" })).toBeVisible();
  await expect(page.getByText("Pig coch, main a chrwm")).toBeVisible();
});

test("a search finds the puffin in September although This month is on", async ({ page }) => {
  await openApp(page, { path: "/wildlife?thisMonth=true", now: "2027-09-11T10:00:00Z" });

  await page.getByRole("searchbox").fill("puffin");

  await expect(page.getByRole("button", { name: /^Puffin/ })).toBeVisible();
});

test("None of these opens a report with Not sure selected", async ({ page }) => {
  await openApp(page, { path: "/identify" });
  await describeChough(page);

  await page.getByRole("button", { name: /^Report/ }).click();

  await expect(page.getByRole("button", { name: /^Not sure, Or not listed/ })).toBeVisible();
});

test("clearing the filters reveals a search match in another group", async ({ page }) => {
  await openApp(page, { path: "/wildlife" });
  await page.getByRole("radio", { name: "Fish" }).click();
  await page.getByRole("searchbox").pressSequentially("palod");

  await page.getByRole("button", { name: "Clear filters" }).click();

  await expect(page.getByRole("button", { name: "Puffin" })).toBeVisible();
});

test("changing one answer returns to a new short list", async ({ page }) => {
  await openApp(page, { path: "/identify" });
  await describeChough(page);
  await expect(page.getByRole("button", { name: "Chough" })).toBeVisible();

  await page.getByRole("button", { name: "Kind, Land bird" }).click();
  await page.getByRole("radio", { name: "Fish" }).click();

  await expect(page.getByRole("button", { name: "Mackerel" })).toBeVisible();
});

test("a double tap enlarges the full-screen picture", async ({ page }) => {
  await openApp(page, { path: "/species/puffin" });
  await page.getByRole("button", { name: "Enlarge the picture" }).click();
  const picture = page.getByRole("img", { name: "Puffin" }).first();
  await expect(picture).toBeVisible();
  const initialWidth = (await picture.boundingBox()).width;

  await picture.dblclick({ delay: 40 });

  await expect
    .poll(async () => (await picture.boundingBox()).width / initialWidth)
    .toBeCloseTo(2.5);
});

test("a similar species opens side by side with both sets of field marks", async ({ page }) => {
  await openApp(page, { path: "/species/shag" });

  await page.getByRole("button", { name: "Compare side by side: Cormorant" }).click();

  await expect(page.getByText("Thick, hooked bill")).toBeVisible();
  await expect(page.getByText("Curled crest in spring").last()).toBeVisible();
});

test("a viewing locality opens the Map at its position", async ({ page }) => {
  await openApp(page, { path: "/species/puffin" });

  await page.getByRole("button", { name: "Show on the map: Bardsey Island" }).click();
  await page.getByRole("button", { name: "Zones in view" }).click();

  await expect(page.getByRole("button", { name: /^Bardsey/ }).last()).toBeInViewport();
  await expect(page.getByText("Marloes Deer Park seal beaches")).toBeHidden();
});

test("a chosen area replaces the nearest one and survives a restart", async ({ page }) => {
  await openApp(page, { path: "/invasives" });
  await page.getByRole("button", { name: "Pembrokeshire, Nearest area to you" }).click();
  await page.getByRole("radio", { name: "Conwy" }).click();

  await page.reload();

  await expect(page.getByRole("button", { name: "Conwy, Your chosen area" })).toBeVisible();
});

test("choosing the nearest area asks for location access and then shows that area", async ({
  page,
}) => {
  await openApp(page, { path: "/invasives", device: { locationPermission: "undetermined" } });
  await page.getByRole("button", { name: "All of Wales" }).click();

  await page.getByRole("radio", { name: "Nearest area to you" }).click();

  await expect(
    page.getByRole("button", { name: "Pembrokeshire, Nearest area to you" }),
  ).toBeVisible();
});

test("Report on an invasive species prefills an invasive report", async ({ page }) => {
  await openApp(page, { path: "/species/wireweed" });

  await page.getByRole("button", { name: "Report a sighting" }).click();

  await expect(page.getByRole("radio", { name: "Invasive" })).toBeChecked();
  await expect(page.getByRole("button", { name: "Wireweed" })).toBeVisible();
});
