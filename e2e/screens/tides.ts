import { defineScreen } from "../support/defineScreen";
import { syncWithoutSitesOrTides } from "../support/emptyContent";

function scrollToText(key) {
  return (page, t) =>
    page
      .getByText(t(key))
      .first()
      .evaluate((element) => element.scrollIntoView());
}

defineScreen("tides-today", { path: "/tides" });
defineScreen("tides-springs", { path: "/tides?portId=fishguard&date=2027-10-02" });
defineScreen("tides-rows", { path: "/tides", prepare: scrollToText("tides.types.high") });
defineScreen("tides-notes", { path: "/tides", prepare: scrollToText("tides.disclaimer") });
defineScreen("tides-elsewhere", {
  path: "/tides",
  prepare: (page, t) => page.getByRole("radio", { name: t("tides.elsewhere.choice") }).click(),
});
defineScreen("tides-last-published-day", { path: "/tides", now: "2028-12-31T20:00:00Z" });
defineScreen("tides-no-ports", {
  path: "/tides",
  device: { isOnline: false },
  prepare: syncWithoutSitesOrTides,
});
defineScreen("tides-no-rows", { path: "/tides?date=2029-01-02", now: "2028-12-30T09:00:00Z" });
