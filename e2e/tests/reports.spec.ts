import { openDatabase } from "@glannau/server/database/database";
import { reportPhotos, reports } from "@glannau/server/reports/tables";
import { expect } from "@playwright/test";
import sharp from "sharp";

import { startApi } from "../support/api";
import { openApp, updateDevice } from "../support/app";
import { createReportStorage, SAVED_CONTACT, takePhoto } from "../support/reports";
import { test } from "../support/test";
import { createTranslator } from "../support/translate";

const SEAL_FORM = { path: "/report/new?speciesId=grey-seal", preferences: SAVED_CONTACT };

const getButton = (page, name) => page.getByRole("button", { name });

async function consentAndSubmit(page) {
  await page.getByRole("checkbox", { name: /^I agree/ }).click();
  await getButton(page, "Submit report").click();
}

function getStoredReports(page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith("report:"))
      .map(([, value]) => JSON.parse(value).data),
  );
}

test("acceptance check 5: with no location, Submit shows the error and queues nothing", async ({
  page,
}) => {
  await openApp(page, { ...SEAL_FORM, device: { locationPermission: "denied" } });

  await consentAndSubmit(page);

  await expect(page.getByRole("alert")).toHaveText("Add a location");
  await expect(page.getByRole("alert")).toBeInViewport();
  expect(await getStoredReports(page)).toMatchObject([{ status: "draft" }]);
});

test("acceptance check 6: an archaeology report is blocked until it has a photo", async ({
  page,
}) => {
  await openApp(page, {
    path: "/report/new?type=archaeology&siteId=albion",
    preferences: SAVED_CONTACT,
  });
  await page.getByRole("radio", { name: /^Exposed/ }).click();

  await consentAndSubmit(page);
  await expect(page.getByRole("alert")).toHaveText("Add at least one photo");
  await expect(page.getByRole("alert")).toBeInViewport();

  await takePhoto(page, await createTranslator("en"));
  await getButton(page, "Submit report").click();
  await expect(getButton(page, /Albion.*, Sent, Exposed · .* · 1 photo/)).toBeVisible();
});

test("acceptance check 7: a report is Queued offline, and Sent once the network returns", async ({
  page,
}) => {
  await openApp(page, {
    path: "/reports",
    preferences: SAVED_CONTACT,
    device: { isOnline: false },
  });
  await getButton(page, "Make a report").click();
  await getButton(page, /^Choose a species/).click();
  await page.getByRole("searchbox").fill("pal");
  await getButton(page, /^Puffin/).click();

  await consentAndSubmit(page);
  await expect(getButton(page, /^Puffin, Queued/)).toBeVisible();

  await updateDevice(page, { isOnline: true });
  await expect(getButton(page, /^Puffin, Sent/)).toBeVisible();
});

test("acceptance check 8: a 500 shows Failed, and Retry succeeds once the server is back", async ({
  page,
}) => {
  await openApp(page, { ...SEAL_FORM, device: { serverMode: "500" } });

  await consentAndSubmit(page);
  await expect(getButton(page, /^Grey seal, Failed/)).toBeVisible();
  await expect(page.getByText("Our server had a problem. Nothing was lost.")).toBeVisible();

  await updateDevice(page, { serverMode: "200" });
  await getButton(page, /^Retry/).click();
  await expect(getButton(page, /^Grey seal, Sent/)).toBeVisible();
});

test("acceptance check 12: a Queued report is edited, deleted and gone after a restart", async ({
  page,
}) => {
  await openApp(page, {
    path: "/reports",
    device: { isOnline: false },
    storage: createReportStorage({ speciesId: "grey-seal" }, { speciesId: "chough" }),
  });
  page.on("dialog", (dialog) => dialog.accept());

  await getButton(page, /^Grey seal/).click();
  await getButton(page, "Edit").click();
  await page.getByRole("textbox", { name: "Notes" }).fill("One was a pup");
  await getButton(page, "Save changes").click();
  await expect(getButton(page, /^Grey seal.*Queued/)).toContainText("One was a pup");

  await getButton(page, /^Grey seal/).click();
  await getButton(page, "Delete report").click();
  await expect(getButton(page, /Queued/)).toHaveText([/Chough/]);

  await page.reload();
  await expect(getButton(page, /Queued/)).toHaveText([/Chough/]);
});

test("the site picker lists the site nearest to the report first, with its distance", async ({
  page,
}) => {
  const rhossiliDraft = { status: "draft", type: "archaeology", lat: 51.569, lon: -4.289 };
  await openApp(page, {
    path: "/report/new?localId=report-1",
    storage: createReportStorage(rhossiliDraft),
  });

  await getButton(page, /^Choose a site/).click();

  await expect(getButton(page.getByRole("dialog"), / · /).first()).toHaveAccessibleName(
    /Helvetia.*, \d+\sm · /,
  );
});

test("a half-filled form is a Draft with its fields and photo after a restart", async ({
  page,
}) => {
  await openApp(page, SEAL_FORM);
  await page.getByRole("textbox", { name: "How many?" }).fill("12");
  await page.getByRole("textbox", { name: "Notes" }).fill("Hauled out on the ");
  await takePhoto(page, await createTranslator("en"));

  await page.goto("/reports");
  await getButton(page, /^Grey seal.*Draft/).click();

  await expect(page.getByRole("textbox", { name: "How many?" })).toHaveValue("12");
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Hauled out on the ");
  await expect(getButton(page, "Photo 1 of 1").locator("img")).toHaveAttribute("src", /^blob:/);
});

test("after saving contact details, a sighting takes three taps from Species Detail", async ({
  page,
}) => {
  await openApp(page, { path: SEAL_FORM.path });
  await page.getByRole("textbox", { name: "Your name" }).fill("Test Recorder");
  await page.getByRole("textbox", { name: "Email address" }).fill("recorder@example.org");
  await page.getByRole("checkbox", { name: "Save my details for next time" }).click();
  await consentAndSubmit(page);
  await expect(getButton(page, /^Grey seal, Sent/)).toBeVisible();

  await page.goto("/species/puffin");
  await getButton(page, /^Report/).click();
  await consentAndSubmit(page);

  await expect(getButton(page, /^Puffin, Sent/)).toBeVisible();
});

test("Welsh at 200% on a 320×568 screen reaches each choice, the consent and Submit", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, {
    path: "/report/new?siteId=albion",
    preferences: { language: "cy" },
    device: { fontScale: 2 },
  });
  const controls = page
    .getByRole("radio")
    .or(page.getByRole("checkbox"))
    .or(getButton(page, "Cyflwyno"));
  await expect(controls).toHaveCount(11);

  for (const control of await controls.all()) {
    // Retried, because the chip row's animated scroll to its selected chip offsets this one.
    await expect(async () => {
      await control.evaluate((element) =>
        element.scrollIntoView({ block: "center", inline: "center" }),
      );
      await expect(control).toBeInViewport({ ratio: 0.99, timeout: 1000 });
    }).toPass();
    expect(await control.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  }
});

test.describe("with the real server", () => {
  let api;
  let database;

  test.beforeAll(async () => {
    api = await startApi();
    database = openDatabase(api.databaseUrl, console.error);
  });

  test.afterAll(async () => {
    await database?.$client.end();
    await api?.stop();
  });

  test("a grey seal reported offline in Welsh reaches wwbic, with its photo upright", async ({
    page,
  }) => {
    const rotatedJpeg = await sharp({
      create: { width: 4032, height: 3024, channels: 3, background: "teal" },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    await openApp(page, {
      path: SEAL_FORM.path,
      now: new Date().toISOString(),
      preferences: { ...SAVED_CONTACT, language: "cy" },
      device: { isOnline: false, serverMode: "real", apiBaseUrl: api.url },
    });
    const fileChooser = page.waitForEvent("filechooser");
    await getButton(page, "Llyfrgell").click();
    await (
      await fileChooser
    ).setFiles({ name: "seal.jpg", mimeType: "image/jpeg", buffer: rotatedJpeg });
    await page.getByRole("textbox", { name: "Nodiadau" }).fill("Llo bach yn y dŵr");
    await page.getByRole("checkbox", { name: /^Rwy’n cytuno/ }).click();
    await getButton(page, "Cyflwyno").click();
    await expect(getButton(page, /^Morlo llwyd, Yn y ciw/)).toBeVisible();

    await updateDevice(page, { isOnline: true });

    await expect(getButton(page, /^Morlo llwyd, Anfonwyd/)).toBeVisible();
    expect(await database.select().from(reports)).toMatchObject([
      { speciesId: "grey-seal", recordsCentreId: "wwbic", notes: "Llo bach yn y dŵr" },
    ]);
    const [{ jpeg }] = await database.select().from(reportPhotos);
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1536, height: 2048 });
  });
});
