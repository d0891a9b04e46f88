import { DEFAULT_DEVICE_STATE } from "../../dev/src/deviceState";
import { readBundledContent } from "../../scripts/bench/support/content";
import { updateDevice } from "../support/app";
import { defineScreen } from "../support/defineScreen";
import { emitForeground } from "../support/foreground";
import { createReportStorage } from "../support/reports";
import { disableWebGl, waitForPanorama } from "../support/viewer";

const ROUTE_ID = "porthdinllaen-headland";
const ROUTE_PATH = `/routes/${ROUTE_ID}`;
const reports = createReportStorage({ status: "sent" }, { status: "sent", speciesId: "chough" });
const trip = { trip: { startedAtMs: Date.parse("2027-09-11T08:20:00Z"), routeId: ROUTE_ID } };

function scrollToHeading(key) {
  return (page, t) =>
    page.getByRole("heading", { name: t(key) }).evaluate((element) => {
      element.style.scrollMarginTop = "110px";
      element.scrollIntoView();
    });
}

function defineFollowScreen(name, point) {
  defineScreen(name, {
    path: `${ROUTE_PATH}/follow`,
    storage: { ...reports, trip },
    device: { position: point && { ...point, accuracyM: 6 } },
  });
}

function openFirstScene(page, t) {
  return page
    .getByRole("button", { name: t("safari.scene.label", { name: "" }) })
    .first()
    .click();
}

async function syncWithoutRegions(page, t) {
  const content = { ...readBundledContent(), safariRegions: [], routes: [], scenes: [] };
  await page.route(`${DEFAULT_DEVICE_STATE.apiBaseUrl}/**`, (route) =>
    route.fulfill({
      headers: { "access-control-allow-origin": "*" },
      json: { ...content, updatedAt: "2027-09-06T10:00:00Z", deleted: [], isSinceUnknown: true },
    }),
  );
  await updateDevice(page, { serverMode: "real" });
  await emitForeground(page);
  await page.getByText(t("safari.empty.title")).waitFor();
}

defineScreen("safari-empty", { path: "/safari", prepare: syncWithoutRegions });
defineScreen("safari-regions", { path: "/safari", storage: reports });
defineScreen("safari-coming-soon", { path: "/safari/gower" });
defineScreen("safari-llyn", { path: "/safari/llyn" });
defineScreen("safari-big-5", {
  path: "/safari/llyn",
  storage: reports,
  prepare: scrollToHeading("safari.big5.title"),
});
defineScreen("safari-routes", {
  path: "/safari/llyn",
  prepare: scrollToHeading("safari.route.sectionTitle"),
});
defineScreen("safari-scenes", {
  path: "/safari/llyn",
  prepare: scrollToHeading("safari.scene.sectionTitle"),
});

defineScreen("route-detail", { path: ROUTE_PATH });
defineScreen("route-planning", {
  path: ROUTE_PATH,
  prepare: scrollToHeading("safari.route.planning"),
});
defineScreen("route-waypoints", {
  path: ROUTE_PATH,
  prepare: scrollToHeading("safari.route.waypoints"),
});
defineScreen("route-start-refused", {
  path: ROUTE_PATH,
  device: { locationPermission: "denied" },
  prepare: async (page, t) => {
    await page.getByRole("button", { name: t("safari.follow.start"), exact: true }).click();
    await page.getByRole("button", { name: t("trips.startSheet.confirm") }).click();
  },
});
defineFollowScreen("route-follow", { lat: 52.9445, lon: -4.5668 });
defineFollowScreen("route-off-route", { lat: 52.9335, lon: -4.561 });
defineFollowScreen("route-arrived", { lat: 52.93383, lon: -4.58125 });
defineFollowScreen("route-no-gps", null);
defineScreen("route-resume", { path: "/reports", storage: { ...reports, trip } });

defineScreen("scene-now", { path: "/scenes/porthor", prepare: waitForPanorama });
defineScreen("scene-changed", {
  path: "/scenes/mynydd-mawr",
  prepare: async (page, t) => {
    await page.getByRole("radio", { name: t("safari.scene.versions.changed") }).click();
    await waitForPanorama(page, t);
  },
});
defineScreen("scene-explanation", {
  path: "/scenes/porth-neigwl",
  prepare: async (page, t) => {
    await waitForPanorama(page, t);
    await page.getByRole("button", { name: t("safari.scene.explanation") }).click();
  },
});
defineScreen("scene-loading", {
  path: "/safari/llyn",
  prepare: async (page, t) => {
    await page.route(/mynydd-mawr-now.*\.zip/, () => {});
    await openFirstScene(page, t);
  },
});
defineScreen("scene-no-webgl", {
  path: "/safari/llyn",
  prepare: async (page, t) => {
    await disableWebGl(page);
    await openFirstScene(page, t);
    await page.getByRole("alert").waitFor();
  },
});
