import { expect } from "@playwright/test";

import { openApp } from "../support/app";
import { test } from "../support/test";

test.use({ timezoneId: "America/New_York" });

function getTideRows(page) {
  return page.getByRole("group", { name: /^(High|Low) water,/ });
}

test("acceptance check 9: a port's highs and lows for tomorrow are sorted by time, offline", async ({
  page,
}) => {
  await openApp(page, { device: { isOnline: false } });

  await page.getByRole("button", { name: /^Tides/ }).click();
  await page.getByRole("radio", { name: "Fishguard" }).click();
  await page.getByRole("radio", { name: "Sunday 12 September" }).click();

  await expect(getTideRows(page)).toHaveText([
    /Low.*00:35/,
    /High.*06:14/,
    /Low.*12:36/,
    /High.*18:25/,
  ]);
});

test("a phone in New York shows the date and times in Wales when the clocks go forward", async ({
  page,
}) => {
  await openApp(page, { path: "/tides?portId=fishguard", now: "2027-03-28T00:30:00Z" });

  await expect(page.getByRole("radio", { name: "Sunday 28 March" })).toBeChecked();
  await expect(getTideRows(page)).toHaveText([/05:35/, /11:46/, /17:41/]);
});

test("dragging along the curve gives the approximate height at that time", async ({ page }) => {
  await openApp(page, { path: "/tides?portId=milford-haven" });
  const { x, y, width, height } = await page.getByRole("img", { name: /^Curve/ }).boundingBox();

  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });

  await expect(page.getByText("12:00, rising").locator("..")).toHaveText(/3\.3 m.*approx\./);
});

test("a drag that starts vertically on the curve selects no time", async ({ page }) => {
  await openApp(page, { path: "/tides?portId=milford-haven" });
  const { x, y, width } = await page.getByRole("img", { name: /^Curve/ }).boundingBox();

  await page.mouse.move(x + 20, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 60, { steps: 5 });
  await page.mouse.move(x + width / 2, y + 60, { steps: 10 });

  await expect(page.getByText("Now, falling")).toBeVisible();
});
