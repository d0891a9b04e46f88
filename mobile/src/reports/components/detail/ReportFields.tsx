import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { Section } from "@/ui/Section";

import { useDateTimeFormat } from "../../hooks/useDateTimeFormat";
import { getReportPoint, type Report } from "../../report";
import { ActionRow } from "../ActionRow";
import { LocationMap, LocationText } from "../LocationSummary";
import { PhotoTiles } from "../PhotoTiles";

/** What the user submitted, read-only. */
export function ReportFields({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const formatDateTime = useDateTimeFormat();
  const point = getReportPoint(report);
  const notes = report.notes.trim();
  const contactDetails = `${report.contactName}\n${report.contactEmail}`.trim();

  return (
    <>
      <Section title={t("reports.detail.locationTitle")}>
        <CardList>
          {point && <LocationMap {...point} />}
          {point && (
            <ActionRow>
              <LocationText {...point} accuracyM={report.accuracyM} />
            </ActionRow>
          )}
          <ActionRow>
            <AppText>{formatDateTime(new Date(report.observedAt))}</AppText>
          </ActionRow>
        </CardList>
      </Section>
      {report.photos.length > 0 && (
        <Section title={t("reports.photos.title")}>
          <PhotoTiles photos={report.photos} />
        </Section>
      )}
      {notes !== "" && (
        <Section title={t("reports.form.notes")}>
          <AppText selectable>{notes}</AppText>
        </Section>
      )}
      {contactDetails !== "" && (
        <Section title={t("reports.contact.title")}>
          <AppText>{contactDetails}</AppText>
        </Section>
      )}
      {report.status === "sent" && report.serverId !== undefined && (
        <Section title={t("reports.detail.reference")}>
          <AppText selectable variant="secondary" color="textSecondary">
            {report.serverId}
          </AppText>
        </Section>
      )}
    </>
  );
}
