import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

import { type Api, startApi } from "../support/api";
import { getNotifications, openApp, updateDevice } from "../support/app";
import { emitForeground } from "../support/foreground";
import { test } from "../support/test";

/** Farmland north of Haverfordwest, far from every bundled zone. */
const INLAND_POSITION = { lat: 51.85, lon: -4.95, accuracyM: 8 };
const INLAND_RING = [
  [-4.96, 51.84],
  [-4.94, 51.84],
  [-4.94, 51.86],
  [-4.96, 51.86],
  [-4.96, 51.84],
];

let api: Api;
let directory: string;

// One server serves the file, and each test changes a different item.
test.describe.configure({ mode: "default" });

async function runEditorCommand(...commandArguments: string[]) {
  const env = {
    ...process.env,
    API_URL: api.url,
    EDITOR_TOKEN: api.editorToken,
    INIT_CWD: directory,
  };
  await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "server/src/cli/content.ts", ...commandArguments],
    { env },
  );
}

async function openSyncedApp(page: Page, path: string) {
  await openApp(page, {
    path,
    device: { serverMode: "real", apiBaseUrl: api.url, position: INLAND_POSITION },
  });
  await page.waitForFunction(() => localStorage.getItem("contentCache") !== null);
}

test.beforeAll(async () => {
  api = await startApi();
  directory = await mkdtemp(join(tmpdir(), "glannau-editor-"));
  await runEditorCommand("pull", ".");
});

test.afterAll(async () => {
  await api.stop();
  await rm(directory, { recursive: true });
});

test("a changed zone reaches a running app, and alerts by its new outline", async ({ page }) => {
  await openSyncedApp(page, "/");
  const layer = {
    type: "Feature",
    properties: {},
    geometry: { type: "Polygon", coordinates: [INLAND_RING] },
  };
  await writeFile(join(directory, "boundary.geojson"), JSON.stringify(layer));
  await runEditorCommand("import-zones", "boundary.geojson", "--id=marloes-seals", "--directory=.");
  await runEditorCommand("publish", ".");
  expect(await getNotifications(page)).toEqual([]);

  await emitForeground(page);

  await expect
    .poll(() => getNotifications(page))
    .toMatchObject([{ title: "You’re in a seal area", path: "/zones/marloes-seals" }]);
});

test("a removed species leaves a running app, and stays removed after an offline restart", async ({
  page,
}) => {
  await openSyncedApp(page, "/species/dulse");
  await expect(page.getByRole("heading", { name: "Dulse" }).first()).toBeVisible();
  await rm(join(directory, "species/dulse.json"));
  await runEditorCommand("publish", ".", "--confirm-removals");

  await emitForeground(page);

  await expect(page.getByText("We can’t find that page")).toBeVisible();
  await updateDevice(page, { isOnline: false });
  await page.reload();
  await expect(page.getByText("We can’t find that page")).toBeVisible();
});

test("a new photo reaches a running app with its credit, and downloads for offline use", async ({
  page,
}) => {
  const getPhotoWidth = (uriPrefix: string) =>
    page
      .locator(`img[src^="${uriPrefix}"]`)
      .first()
      .evaluate((image: HTMLImageElement) => image.naturalWidth);
  await openSyncedApp(page, "/species/puffin");
  await sharp({ create: { width: 3000, height: 2000, channels: 3, background: "orange" } }).toFile(
    join(directory, "puffin.jpg"),
  );
  await runEditorCommand(
    "upload-photo",
    "puffin.jpg",
    "--species=puffin",
    "--credit=Test Photographer",
    "--licence=CC BY 4.0",
    "--directory=.",
  );
  await runEditorCommand("publish", ".");

  await emitForeground(page);

  const credit = page.getByText("Photo: Test Photographer · CC BY 4.0").first();
  await credit.scrollIntoViewIfNeeded();
  await expect.poll(() => getPhotoWidth(api.url)).toBe(2048);

  await page.goto("/settings");
  await page.getByRole("button", { name: "Download", exact: true }).click();
  await expect(page.getByText("Ready for offline use")).toBeVisible();
  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.goto("/species/puffin");
  await credit.scrollIntoViewIfNeeded();
  await expect.poll(() => getPhotoWidth("blob:")).toBe(2048);
});

test("a posted notice reaches Home and is notified", async ({ page }) => {
  await openSyncedApp(page, "/");
  await runEditorCommand(
    "post-notice",
    "--title-en=Early seal pups",
    "--body-en=Please do not land.",
    "--until=2099-10-31",
  );

  await emitForeground(page);

  await expect(page.getByTestId("app-root").getByText("Early seal pups")).toBeVisible();
  await expect
    .poll(() => getNotifications(page))
    .toContainEqual(expect.objectContaining({ title: "Early seal pups" }));
});
