import { getLondonDate, getLondonTime } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatDateWithYear, formatRelativeDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { useToday } from "@/ui/useNow";

import { SNAPSHOT_GENERATED_AT } from "../bundledContent";
import { useContent, useContentState } from "../contentStore";
import { getTideCoverageEnd } from "../tideCoverage";
import { MediaDownloadRow } from "./MediaDownloadRow";

function LastUpdatedRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { lastSync } = useContentState();

  const updatedOn = getLondonDate(new Date(lastSync?.updatedAt ?? SNAPSHOT_GENERATED_AT));
  const checkStatus = lastSync
    ? t("content.lastChecked", {
        date: formatRelativeDate(getLondonDate(new Date(lastSync.checkedAt)), today, language),
        time: getLondonTime(new Date(lastSync.checkedAt)),
      })
    : t("content.neverChecked");
  return (
    <ListRow
      icon="update"
      title={t("content.lastUpdated", { date: formatDateWithYear(updatedOn, "long", language) })}
      subtitle={checkStatus}
    />
  );
}

function TideCoverageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const endDate = getTideCoverageEnd(useContent().tideEvents);

  let subtitle: string = t("content.tides.none");
  if (endDate !== undefined) {
    const date = formatDateWithYear(endDate, "long", language);
    subtitle = t(endDate < today ? "content.tides.expired" : "content.tides.until", { date });
  }
  return <ListRow icon="waves" title={t("content.tides.title")} subtitle={subtitle} />;
}

export function OfflineContentSettings(): ReactElement {
  return (
    <CardList>
      <LastUpdatedRow />
      <TideCoverageRow />
      <MediaDownloadRow />
    </CardList>
  );
}
