import { defineScreen } from "../support/defineScreen";
import { createReportStorage } from "../support/reports";

const NO_SIGNAL = { position: null };
const SKOMER_NECK_PATH = "/map?lat=51.7315&lon=-5.2785";

function pressButton(page, name) {
  return page.getByRole("button", { name }).first().click();
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "nearest" }));
}

defineScreen("map-whole-coast", { path: "/map", device: NO_SIGNAL });
defineScreen("map-near-user", { path: "/map" });
defineScreen("map-inland", {
  path: "/map",
  device: { position: { lat: 51.856, lon: -4.312, accuracyM: 8 } },
});
defineScreen("zone-search", { path: "/zones" });
defineScreen("zone-search-no-results", {
  path: "/zones",
  prepare: (page) => page.getByRole("searchbox").fill("zzzz"),
});
defineScreen("map-safari-routes", { path: "/map?lat=52.8&lon=-4.74" });
defineScreen("map-location-denied", { path: "/map", device: { locationPermission: "denied" } });
defineScreen("map-zone", { path: "/map?zoneId=marloes-seals" });
defineScreen("map-zone-not-found", { path: "/map?zoneId=removed" });
defineScreen("map-planning-date", {
  path: "/map?zoneId=south-stack",
  storage: { planningDate: { date: "2028-05-06" } },
});
defineScreen("map-chooser", {
  path: SKOMER_NECK_PATH,
  prepare: (page, t) => pressButton(page, t("map.linkedPoint")),
});
defineScreen("map-layers", {
  path: "/map",
  prepare: (page, t) => pressButton(page, t("map.layers.title")),
});
defineScreen("map-layers-end", {
  path: "/map",
  storage: createReportStorage({ status: "sent" }),
  prepare: async (page, t) => {
    await pressButton(page, t("map.layers.title"));
    await page.getByRole("switch", { name: t("map.layers.zones") }).click();
    await scrollToText(page, t("map.baseMap.bundled.description"));
  },
});
defineScreen("map-zones-in-view", {
  path: SKOMER_NECK_PATH,
  prepare: (page, t) => pressButton(page, t("map.inView.title")),
});
defineScreen("map-zones-in-view-empty", {
  path: "/map",
  storage: { mapLayers: { hiddenLayers: ["zones"] } },
  prepare: (page, t) => pressButton(page, t("map.inView.title")),
});

defineScreen("zone", { path: "/zones/ramsey-cliffs" });
defineScreen("zone-range", { path: "/zones/aberporth-inner" });
defineScreen("zone-end", {
  path: "/zones/ramsey-cliffs",
  prepare: (page) => scrollToText(page, /^(Razorbill|Llurs)$/),
});
