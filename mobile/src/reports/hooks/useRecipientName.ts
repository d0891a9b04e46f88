import { useTranslation } from "react-i18next";

import { useContent, useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";

import { findRecipientId } from "../form/formValues";
import type { ReportValues } from "../report";

/** Returns the name of the body that receives `values`, or a general term until that is known. */
export function useRecipientName(values: ReportValues): string {
  const { t } = useTranslation();
  const getText = useContentText();
  const centre = useContentItem("recordsCentres", findRecipientId(values, useContent().areas));
  return centre ? getText(centre, "name") : t("reports.consent.localCentre");
}
