import { getLondonDate, type LocalDate } from "@glannau/core/time/londonTime";

import type { Report } from "./report";

/** Returns `reports`, latest observation first, with each date in Wales before its reports. */
export function groupReportsByDate(reports: readonly Report[]): (LocalDate | Report)[] {
  const sortedReports = [...reports].sort(
    (first, second) =>
      Date.parse(second.observedAt) - Date.parse(first.observedAt) ||
      first.localId.localeCompare(second.localId),
  );
  const dates = sortedReports.map(({ observedAt }) => getLondonDate(new Date(observedAt)));
  return sortedReports.flatMap((report, index) =>
    dates[index] === dates[index - 1] ? [report] : [dates[index], report],
  );
}
