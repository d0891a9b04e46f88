import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { Section } from "@/ui/Section";

import { useDateTimeFormat } from "../../hooks/useDateTimeFormat";
import { getReportPoint, type Report } from "../../report";
import { FieldRow } from "../FieldRow";
import { LocationMap, LocationText } from "../LocationSummary";
import { PhotoTiles } from "../PhotoTiles";

function TextFieldsSection({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const contactDetails = `${report.contactName}\n${report.contactEmail}`.trim();
  const reference = report.status === "sent" ? report.serverId : undefined;
  const fields = [
    { icon: "text-box-outline", label: t("reports.form.notes"), value: report.notes.trim() },
    { icon: "account-outline", label: t("reports.contact.title"), value: contactDetails },
    { icon: "pound", label: t("reports.detail.reference"), value: reference },
  ] as const;
  const filledFields = fields.filter(({ value }) => value);
  if (filledFields.length === 0) return null;

  return (
    <Section title={t("reports.detail.fieldsTitle")}>
      <CardList>
        {filledFields.map(({ icon, label, value }) => (
          <FieldRow key={label} icon={icon} label={label}>
            <AppText selectable variant="secondary">
              {value}
            </AppText>
          </FieldRow>
        ))}
      </CardList>
    </Section>
  );
}

/** What the user submitted, read-only. */
export function ReportFields({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const formatDateTime = useDateTimeFormat();
  const point = getReportPoint(report);

  return (
    <>
      <Section title={t("reports.detail.locationTitle")}>
        <CardList>
          {point && <LocationMap {...point} />}
          {point && (
            <FieldRow icon="map-marker-outline">
              <LocationText {...point} accuracyM={report.accuracyM} />
            </FieldRow>
          )}
          <FieldRow icon="calendar-blank-outline">
            <AppText>{formatDateTime(new Date(report.observedAt))}</AppText>
          </FieldRow>
        </CardList>
      </Section>
      {report.photos.length > 0 && (
        <Section title={t("reports.photos.title")}>
          <PhotoTiles photos={report.photos} />
        </Section>
      )}
      <TextFieldsSection report={report} />
    </>
  );
}
