import { readFileSync } from "node:fs";

import type { Page, Route } from "@playwright/test";

import { DEFAULT_DEVICE_STATE } from "../../dev/src/deviceState";
import { updateDevice } from "../support/app";
import { defineScreen } from "../support/defineScreen";
import { emitForeground } from "../support/foreground";

const PHOTO_BYTE_COUNT = 800_000;
const PHOTOS = ["a", "b", "c"].map((digit) => `/media/${digit.repeat(64)}`);
const headers = { "access-control-allow-origin": "*" };

/** Syncs with a server that has three photos. The first downloads, and `handleOtherPhoto` answers for the rest. */
async function syncPhotos(page: Page, t, handleOtherPhoto: (route: Route) => unknown = () => {}) {
  const content = JSON.parse(readFileSync("mobile/assets/content/snapshot.json", "utf8"));
  content.species[0].photos = PHOTOS;
  const media = PHOTOS.map((path) => ({ path, byteCount: PHOTO_BYTE_COUNT }));

  await page.route(`${DEFAULT_DEVICE_STATE.apiBaseUrl}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    if (pathname === "/content") {
      return route.fulfill({
        headers,
        json: { ...content, updatedAt: "2027-09-06T10:00:00.000Z", deleted: [], media },
      });
    }
    if (pathname === PHOTOS[0])
      return route.fulfill({
        headers,
        contentType: "image/jpeg",
        body: Buffer.alloc(PHOTO_BYTE_COUNT),
      });
    return PHOTOS.includes(pathname) ? handleOtherPhoto(route) : route.abort();
  });
  await updateDevice(page, { serverMode: "real" });
  await emitForeground(page);
  await page.getByText(t("content.download.title")).waitFor();
}

function pressDownload(page: Page, t) {
  return page.getByRole("button", { name: t("content.download.start"), exact: true }).click();
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

defineScreen("offline-guide-complete", {
  path: "/settings",
  prepare: (page, t) => scrollToText(page, t("content.tides.title")),
});
defineScreen("offline-guide-available", {
  path: "/settings",
  async prepare(page, t) {
    await syncPhotos(page, t);
    await scrollToText(page, t("content.download.title"));
  },
});
defineScreen("offline-guide-downloading", {
  path: "/settings",
  async prepare(page, t) {
    await syncPhotos(page, t);
    await pressDownload(page, t);
    await scrollToText(page, t("content.download.progress", { completedCount: 1, totalCount: 3 }));
  },
});
defineScreen("offline-guide-failed", {
  path: "/settings",
  async prepare(page, t) {
    await syncPhotos(page, t, (route) => route.abort());
    await pressDownload(page, t);
    await scrollToText(page, t("content.download.failed"));
  },
});
defineScreen("offline-guide-offline", {
  path: "/settings",
  async prepare(page, t) {
    await syncPhotos(page, t);
    await updateDevice(page, { isOnline: false });
    await scrollToText(page, t("content.download.offline"));
  },
});
