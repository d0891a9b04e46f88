import type { Species } from "@glannau/core/content/species";
import type { NearbyRecord } from "@glannau/core/reports/nearbyRecords";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { formatDateWithYear } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";

import { useNearbyRecords } from "../../hooks/useNearbyRecords";

const MAX_VISIBLE_RECORD_COUNT = 5;

function RecordRow({ record }: { record: NearbyRecord }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const centre = useContentItem("recordsCentres", record.recordsCentreId);
  const date = formatDateWithYear(record.observedOn, "long", useLanguage());
  const gridSquare = t("wildlife.detail.gridSquare", { gridReference: record.gridReference });
  return (
    <ListRow
      title={
        record.count === null
          ? date
          : t("wildlife.detail.recordCount", { date, individualCount: record.count })
      }
      subtitle={centre ? `${gridSquare} · ${getText(centre, "name")}` : gridSquare}
    />
  );
}

export function NearbyRecordsSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  const records = useNearbyRecords(species.id);
  if (records.length === 0) return null;
  return (
    <Section title={t("wildlife.detail.recentRecords")}>
      <CardList>
        {records.slice(0, MAX_VISIBLE_RECORD_COUNT).map((record, index) => (
          <RecordRow key={index} record={record} />
        ))}
      </CardList>
      {species.isSensitive && (
        <AppText variant="caption" color="textSecondary">
          {t("wildlife.detail.sensitiveRecords")}
        </AppText>
      )}
    </Section>
  );
}
