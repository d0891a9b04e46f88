import { createReport } from "../../mobile/tests/reports/factories";

/** Returns `storage` for `openApp`: one report for each set of overrides of a queued grey seal. */
export function createReportStorage(...reportOverrides) {
  const reports = reportOverrides.map((overrides, index) =>
    createReport({ localId: `report-${index + 1}`, ...overrides }),
  );
  return Object.fromEntries(reports.map((report) => [`report:${report.localId}`, report]));
}
