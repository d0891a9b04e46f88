import { defineScreen } from "../support/defineScreen";

const FIRST_RUN = {
  preferences: { hasCompletedOnboarding: false },
  device: { locationPermission: "undetermined" },
};
const SEAL_BEACH = { lat: 51.7305, lon: -5.2454, accuracyM: 8 };
const SAVED_DETAILS = { contactName: "Test Recorder", contactEmail: "recorder@example.org" };

defineScreen("first-run-language", FIRST_RUN);
defineScreen("first-run-location", {
  ...FIRST_RUN,
  prepare: (page, t, language) =>
    page.getByRole("button", { name: t(`common.languages.${language}`) }).click(),
});
defineScreen("home", { device: { position: SEAL_BEACH } });
defineScreen("home-no-location", { device: { locationPermission: "denied" } });
defineScreen("home-tiles", {
  prepare: (page, t) =>
    page.getByRole("button", { name: t("home.whoToCall") }).scrollIntoViewIfNeeded(),
});
defineScreen("settings", { path: "/settings" });
defineScreen("settings-data", {
  path: "/settings",
  preferences: SAVED_DETAILS,
  prepare: (page, t) =>
    page.getByRole("button", { name: t("settings.clearData.action") }).scrollIntoViewIfNeeded(),
});
defineScreen("contact-details", { path: "/contact-details", preferences: SAVED_DETAILS });
defineScreen("contact-details-errors", {
  path: "/contact-details",
  prepare: (page, t) => page.getByRole("button", { name: t("common.save") }).click(),
});
defineScreen("privacy", { path: "/privacy" });
defineScreen("about", { path: "/about" });
defineScreen("not-found", { path: "/no-such-page" });
defineScreen("error", {
  async prepare(page, t) {
    // The language loads, and the rest of the storage fails.
    await page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function readItem(key) {
        if (/planning/i.test(key)) throw new Error("I/O error");
        return getItem.call(this, key);
      };
    });
    await page.reload();
    await page.getByText(t("common.crash.title")).waitFor();
  },
});
