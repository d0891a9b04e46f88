import { expect } from "@playwright/test";
import { strToU8, zipSync } from "fflate";
import sharp from "sharp";

import { openApp, updateDevice } from "../support/app";
import { test } from "../support/test";
import { createTranslator } from "../support/translate";
import { disableWebGl, waitForPanorama } from "../support/viewer";

// Both versions of a scene have the same sky, so its clouds show where the viewer looks.
const SKY = { x: 0, y: 70, width: 390, height: 190 };
const GROUND = { x: 0, y: 470, width: 390, height: 90 };
const t = await createTranslator("en");

async function capturePixels(page, clip) {
  return sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
}

/** Returns the fraction of colour values that differ by more than compression explains. */
async function getChangedFraction(page, clip, previousPixels) {
  const pixels = await capturePixels(page, clip);
  return (
    pixels.filter((value, index) => Math.abs(value - previousPixels[index]) > 14).length /
    pixels.length
  );
}

async function openScene(page) {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(page, { path: "/scenes/mynydd-mawr", device: { isOnline: false } });
  await waitForPanorama(page, t);
}

/** Drags from south to south-west, and pauses before the release so that there is no momentum. */
async function dragPanorama(page) {
  await page.mouse.move(350, 300);
  await page.mouse.down();
  await page.mouse.move(40, 300, { steps: 3 });
  await page.waitForTimeout(200);
  await page.mouse.up();
  await expect(page.getByText("Looking south-west")).toBeVisible();
}

function rotatePhone(page, alpha) {
  return page.evaluate(
    (angles) => void window.dispatchEvent(new DeviceOrientationEvent("deviceorientation", angles)),
    { alpha, beta: 80, gamma: 0 },
  );
}

test("acceptance check 10: Llŷn opens its routes and Big 5, and other regions are coming soon", async ({
  page,
}) => {
  await openApp(page);

  await page.getByRole("button", { name: /^Safari/ }).click();
  await expect(page.getByRole("group", { name: /, Coming soon$/ })).toHaveCount(5);
  await page.getByRole("button", { name: "Llŷn Peninsula, 7 walks" }).click();

  await expect(page.getByRole("button", { name: /km · / })).toHaveCount(7);
  for (const name of ["Chough", "Grey seal", "Harbour porpoise", "Brown hare", "Peregrine"]) {
    await expect(page.getByRole("button", { name, exact: true })).toBeVisible();
  }
});

test("acceptance check 11: Changed swaps the image and keeps the viewing angle", async ({
  page,
}) => {
  await openApp(page, { path: "/scenes/mynydd-mawr", device: { isOnline: false } });
  await waitForPanorama(page, t);
  await dragPanorama(page);
  const sky = await capturePixels(page, SKY);
  const ground = await capturePixels(page, GROUND);

  await page.getByRole("radio", { name: "Changed" }).click();
  await waitForPanorama(page, t);

  expect(await getChangedFraction(page, GROUND, ground)).toBeGreaterThan(0.5);
  expect(await getChangedFraction(page, SKY, sky)).toBeLessThan(0.001);
});

test("the turn buttons move the picture", async ({ page }) => {
  await openScene(page);
  const sky = await capturePixels(page, SKY);

  await page.getByRole("button", { name: "Look right" }).click();

  await expect(page.getByText("Looking south-west")).toBeVisible();
  expect(await getChangedFraction(page, SKY, sky)).toBeGreaterThan(0.02);
});

test("turning the phone 90° to the left turns the view from south to east", async ({ page }) => {
  await openScene(page);
  await page.getByRole("button", { name: "Look round by moving your phone" }).click();

  await rotatePhone(page, 10);
  await rotatePhone(page, 100);

  await expect(page.getByText("Looking east")).toBeVisible();
});

test("the viewer restarts at the same angle after losing its WebGL context", async ({ page }) => {
  await openScene(page);
  await dragPanorama(page);
  const sky = await capturePixels(page, SKY);
  const frameDetachment = page.waitForEvent("framedetached");

  await page
    .frameLocator("iframe")
    .locator("canvas")
    .evaluate((canvas) =>
      canvas.getContext("webgl").getExtension("WEBGL_lose_context").loseContext(),
    );
  await frameDetachment;
  await waitForPanorama(page, t);

  await expect.poll(() => getChangedFraction(page, SKY, sky)).toBeLessThan(0.001);
});

test("a phone without WebGL gets an explanation", async ({ page }) => {
  await openApp(page, { path: "/safari/llyn" });
  await disableWebGl(page);

  await page.getByRole("button", { name: "360° scene: The fields above Porthor" }).click();

  await expect(page.getByRole("alert")).toContainText("This phone can’t show the 360° view.");
});

test("Retry recovers from a panorama that could not be decoded", async ({ page }) => {
  const body = Buffer.from(zipSync({ "image.webp": strToU8("not an image") }));
  await page.route(/porthor-now.*\.zip/, (route) => route.fulfill({ body }), { times: 1 });
  await openApp(page, { path: "/scenes/porthor" });
  await expect(page.getByRole("alert")).toContainText("This 360° picture wouldn’t open.");

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByText("Looking north-east")).toBeVisible();
});

test("Start follows the user's position along the route", async ({ page }) => {
  const position = { lat: 52.80452, lon: -4.71194, accuracyM: 6 };
  await openApp(page, { path: "/routes/aberdaron-to-pen-y-cil", device: { position } });
  await page.getByRole("button", { name: "Start walk" }).click();
  await page.getByRole("button", { name: t("trips.startSheet.confirm") }).click();
  await expect(page.getByText("Next, in 700 m")).toBeVisible();

  await updateDevice(page, { position: { lat: 52.79669, lon: -4.72551, accuracyM: 6 } });

  await expect(page.getByText("1.7 km", { exact: true })).toBeVisible();
});
