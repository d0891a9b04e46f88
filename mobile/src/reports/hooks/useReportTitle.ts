import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";

import type { ReportValues } from "../report";
import { findSubject, getSubjectId } from "../subject";

/** Returns a function that names a report, such as "Grey seal × 3". */
export function useReportTitle(): (report: ReportValues) => string {
  const { t } = useTranslation();
  const content = useContent();
  const getText = useContentText();

  return (report) => {
    const isSite = report.type === "archaeology";
    const subject = findSubject(report, content);
    // The id stands in for the name of a species or site that an editor has removed.
    const fallbackName =
      getSubjectId(report) ?? t(isSite ? "reports.newSite" : "reports.unidentifiedSpecies");
    const name = subject ? getText(subject, "name") : fallbackName;
    const quantity = report.count ?? 1;
    return !isSite && quantity > 1 ? t("reports.titleWithCount", { name, quantity }) : name;
  };
}
