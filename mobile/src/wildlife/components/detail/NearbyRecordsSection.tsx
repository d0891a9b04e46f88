import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { Section } from "@/ui/Section";

import { useNearbyRecords } from "../../hooks/useNearbyRecords";
import { NearbyRecordRow } from "./NearbyRecordRow";

const MAX_VISIBLE_RECORD_COUNT = 5;

export function NearbyRecordsSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  const records = useNearbyRecords(species.id);
  if (records.length === 0) return null;
  return (
    <Section title={t("wildlife.detail.recentRecords")}>
      <CardList>
        {records.slice(0, MAX_VISIBLE_RECORD_COUNT).map((record, index) => (
          <NearbyRecordRow key={index} record={record} />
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
