import { createReport } from "../../mobile/tests/reports/factories";

/** Returns `storage` for `openApp`: one report for each set of overrides of a queued grey seal. */
export function createReportStorage(...reportOverrides) {
  const reports = reportOverrides.map((overrides, index) =>
    createReport({ localId: `report-${index + 1}`, ...overrides }),
  );
  return Object.fromEntries(reports.map((report) => [`report:${report.localId}`, report]));
}

export const SAVED_CONTACT = { contactName: "Test Recorder", contactEmail: "recorder@example.org" };

/** Attaches the open form's first photo, from the stand-in camera. */
export async function takePhoto(page, t) {
  await page.getByRole("button", { name: t("reports.photos.camera") }).click();
  await page.getByRole("button", { name: t("reports.camera.takePhoto") }).click();
  await page
    .getByRole("button", { name: t("reports.photos.position", { number: 1, total: 1 }) })
    .waitFor();
}
