import { MINUTE_MS } from "@glannau/core/time/durations";

import { createPhoto, createValues } from "../../mobile/tests/reports/factories";
import { defineScreen } from "../support/defineScreen";
import { createReportStorage, SAVED_CONTACT, takePhoto } from "../support/reports";

const SEAL_FORM = {
  path: "/report/new?speciesId=grey-seal",
  device: { position: { lat: 51.7325, lon: -5.2505, accuracyM: 8 } },
  preferences: SAVED_CONTACT,
};
const SITE_FORM = { ...SEAL_FORM, path: "/report/new?type=archaeology&siteId=albion" };

const FAILED_REPORT = {
  type: "archaeology",
  siteId: "albion",
  condition: "exposed",
  observedAt: "2027-09-09T15:20:00.000Z",
  status: "failed",
  error: "serverError",
  attemptCount: 3,
  nextAttemptAt: "2027-09-11T09:05:00.000Z",
};
const SENT_REPORT = {
  speciesId: "chough",
  count: 2,
  lat: 51.7075,
  lon: -5.17,
  observedAt: "2027-09-09T13:05:00.000Z",
  notes: "A pair feeding on the short turf above the cliff.",
  status: "sent",
  serverId: "0d9f6f0e-6a0b-4a53-9a55-0c1f6a7c2b11",
};
const DRAFT_REPORT = {
  status: "draft",
  speciesId: "thrift",
  count: 1,
  lat: undefined,
  lon: undefined,
};

const clickButton = (page, name) => page.getByRole("button", { name }).click();
const scrollToText = (page, text) =>
  page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());

defineScreen("reports-empty", { path: "/reports" });
defineScreen("reports-offline", {
  path: "/reports",
  device: { isOnline: false },
  storage: createReportStorage({}, DRAFT_REPORT, FAILED_REPORT, SENT_REPORT),
});
defineScreen("reports-uploading", {
  path: "/reports",
  device: { serverMode: "hang" },
  storage: createReportStorage({}, FAILED_REPORT),
  prepare: (page, t) => scrollToText(page, t("common.today")),
});
defineScreen("reports-unreadable", {
  path: "/reports",
  storage: { ...createReportStorage(SENT_REPORT), "report:corrupt": {} },
});

defineScreen("report-failed", {
  path: "/report/report-1",
  storage: createReportStorage(FAILED_REPORT),
});
defineScreen("report-sent", {
  path: "/report/report-1",
  storage: createReportStorage(SENT_REPORT),
});
defineScreen("report-sent-fields", {
  path: "/report/report-1",
  storage: createReportStorage(SENT_REPORT),
  prepare: (page, t) => scrollToText(page, t("reports.detail.locationTitle")),
});
defineScreen("report-pending-edit", {
  path: "/report/report-1",
  device: { isOnline: false },
  storage: createReportStorage({ pendingEdit: createValues({ count: 4 }) }),
});
defineScreen("report-not-found", { path: "/report/deleted" });

defineScreen("report-form", {
  ...SEAL_FORM,
  prepare: async (page, t) => {
    await clickButton(page, t("reports.subject.increase"));
    await takePhoto(page, t);
    await page.getByRole("radio").first().scrollIntoViewIfNeeded();
  },
});
defineScreen("report-form-consent", {
  ...SEAL_FORM,
  preferences: {},
  prepare: (page, t) => scrollToText(page, t("reports.consent.agreement")),
});
defineScreen("report-form-errors", {
  path: "/report/new",
  device: { locationPermission: "denied" },
  prepare: (page, t) => clickButton(page, t("reports.form.submit")),
});
defineScreen("report-form-contact-errors", {
  ...SEAL_FORM,
  preferences: {},
  prepare: (page, t) => clickButton(page, t("reports.form.submit")),
});
defineScreen("report-form-searching", {
  path: "/report/new?type=safariBig5",
  device: { position: null },
  prepare: (page, t) => page.getByText(t("reports.location.chooseOnMap")).scrollIntoViewIfNeeded(),
});
defineScreen("report-form-gps-timeout", {
  path: "/report/new?localId=report-1",
  device: { position: null },
  storage: createReportStorage(DRAFT_REPORT),
  prepare: async (page, t) => {
    await page.clock.install({ time: await page.evaluate(() => Date.now()) });
    await clickButton(page, t("reports.location.useGps"));
    await page.clock.fastForward(3 * MINUTE_MS);
    await scrollToText(page, t("reports.location.gpsStatuses.timedOut"));
  },
});
defineScreen("report-form-low-accuracy", {
  ...SEAL_FORM,
  device: { position: { ...SEAL_FORM.device.position, accuracyM: 1400 } },
  prepare: (page, t) => page.getByText(t("reports.location.lowAccuracy")).scrollIntoViewIfNeeded(),
});
defineScreen("report-form-archaeology", {
  ...SITE_FORM,
  prepare: (page, t) => clickButton(page, t("reports.form.submit")),
});
defineScreen("report-form-condition", {
  ...SITE_FORM,
  prepare: (page, t) =>
    page.getByRole("radio", { name: t("reports.conditions.exposed.name") }).click(),
});
defineScreen("report-form-finds-advice", {
  path: "/report/new?localId=report-1",
  storage: createReportStorage({ status: "draft", type: "archaeology", isUnidentified: true }),
  prepare: async (page, t) => {
    await page.getByRole("radio", { name: t("reports.conditions.exposed.name") }).click();
    await scrollToText(page, t("reports.findsAdvice"));
  },
});
defineScreen("report-form-far-from-site", {
  ...SITE_FORM,
  device: { position: { lat: 51.672, lon: -4.696, accuracyM: 8 } },
  prepare: (page, t) =>
    page.getByText(t("reports.location.useSitePosition")).scrollIntoViewIfNeeded(),
});
defineScreen("report-form-edit", {
  path: "/report/new?localId=report-1",
  device: { isOnline: false },
  storage: createReportStorage({
    ...FAILED_REPORT,
    error: "photoMissing",
    photos: [createPhoto("missing")],
  }),
});
defineScreen("report-form-storage-full", {
  ...SEAL_FORM,
  prepare: async (page, t) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error("Storage is full");
      };
    });
    await clickButton(page, t("reports.subject.increase"));
  },
});

defineScreen("report-species-picker", {
  path: "/report/new",
  prepare: (page, t) => clickButton(page, t("reports.subject.chooseSpecies")),
});
defineScreen("report-site-picker", {
  path: "/report/new?type=archaeology",
  prepare: (page, t) => clickButton(page, t("reports.subject.chooseSite")),
});
defineScreen("report-picker-no-results", {
  path: "/report/new",
  prepare: async (page, t) => {
    await clickButton(page, t("reports.subject.chooseSpecies"));
    await page.getByRole("searchbox").fill("walrus");
  },
});
defineScreen("report-location-picker", {
  ...SEAL_FORM,
  prepare: (page, t) => clickButton(page, t("reports.location.change")),
});
defineScreen("report-location-picker-no-fix", {
  path: "/report/new",
  device: { position: null, isOnline: false },
  storage: createReportStorage({ status: "sent" }),
  prepare: (page, t) => clickButton(page, t("reports.location.chooseOnMap")),
});
defineScreen("report-date-picker", {
  ...SEAL_FORM,
  prepare: (page, t) => clickButton(page, t("reports.location.changeTime")),
});
defineScreen("report-camera", {
  ...SEAL_FORM,
  prepare: (page, t) => clickButton(page, t("reports.photos.camera")),
});
defineScreen("report-camera-failed", {
  ...SEAL_FORM,
  prepare: async (page, t) => {
    await clickButton(page, t("reports.photos.camera"));
    // A trial click waits for the stand-in's load event, which would otherwise clear the error.
    await page.getByRole("button", { name: t("reports.camera.takePhoto") }).click({ trial: true });
    await page.getByRole("dialog").locator("img").dispatchEvent("error");
  },
});
defineScreen("report-camera-denied", {
  ...SEAL_FORM,
  device: { cameraPermission: "denied" },
  prepare: async (page, t) => {
    await clickButton(page, t("reports.photos.camera"));
    await page.getByText(t("common.openSettings")).scrollIntoViewIfNeeded();
  },
});
defineScreen("report-photo-preview", {
  ...SEAL_FORM,
  prepare: async (page, t) => {
    await takePhoto(page, t);
    await clickButton(page, t("reports.photos.position", { number: 1, total: 1 }));
  },
});
