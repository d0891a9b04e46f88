import { defineScreen } from "../support/defineScreen";

function openMapWithArchiveRoute(handleRoute) {
  return async (page, t) => {
    await page.route(/\.zip/, handleRoute);
    await page.getByRole("tab", { name: t("common.tabs.map") }).click();
  };
}

defineScreen("basemap-unpacking", { prepare: openMapWithArchiveRoute(() => {}) });
defineScreen("basemap-unpack-failed", {
  prepare: openMapWithArchiveRoute((route) => route.abort()),
});
