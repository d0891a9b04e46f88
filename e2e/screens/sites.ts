import { defineScreen } from "../support/defineScreen";
import { syncWithoutSitesOrTides } from "../support/emptyContent";

function showMap(page, t) {
  return page.getByRole("button", { name: t("sites.showMap") }).click();
}

function scrollToSection(key) {
  return (page, t) =>
    page.getByRole("heading", { name: t(`sites.detail.${key}`) }).evaluate((element) => {
      element.style.scrollMarginTop = "110px";
      element.scrollIntoView();
    });
}

defineScreen("archaeology-list", { path: "/archaeology" });
defineScreen("archaeology-no-location", {
  path: "/archaeology",
  device: { locationPermission: "denied" },
});
defineScreen("archaeology-map", { path: "/archaeology", prepare: showMap });
defineScreen("archaeology-empty", {
  path: "/archaeology",
  device: { isOnline: false },
  prepare: syncWithoutSitesOrTides,
});
defineScreen("geology-list", { path: "/geology" });
defineScreen("geology-map-filtered", {
  path: "/geology",
  prepare: async (page, t) => {
    await showMap(page, t);
    await page.getByRole("radio", { name: t("sites.kinds.industry") }).click();
  },
});

defineScreen("site-detail", { path: "/sites/green-bridge" });
defineScreen("site-example-picture", { path: "/sites/albion" });
defineScreen("site-tides", {
  path: "/sites/st-govans-chapel",
  prepare: (page, t) =>
    page
      .getByRole("button", { name: t("tides.summary.note") })
      .evaluate((element) => element.scrollIntoView({ block: "center" })),
});
defineScreen("site-protected-wreck", {
  path: "/sites/resurgam",
  prepare: scrollToSection("visiting"),
});
defineScreen("site-approximate-position", {
  path: "/sites/blue-lagoon",
  prepare: scrollToSection("location"),
});
defineScreen("site-no-tide-rows", {
  path: "/sites/albion",
  now: "2040-01-01T09:00:00Z",
  prepare: scrollToSection("visiting"),
});
