import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useLanguage } from "@/i18n/i18n";
import { sortByName } from "@/search/sortByName";
import { AppText } from "@/ui/AppText";
import { EmptyState } from "@/ui/EmptyState";
import { Grid } from "@/ui/Grid";
import { NavigationHeader } from "@/ui/Header";
import { ScrollScreen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { useColumnCount } from "@/ui/useLayout";

import { ActiveRegionCard, InactiveRegionCard } from "./RegionCards";

const MIN_COLUMN_WIDTH = 160;
const MAX_COLUMN_COUNT = 2;

export function RegionListScreen(): ReactElement {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, MAX_COLUMN_COUNT);
  const regions = sortByName(useContent().safariRegions, useLanguage());
  const activeRegions = regions.filter(({ active }) => active);
  const inactiveRegions = regions.filter(({ active }) => !active);

  return (
    <ScrollScreen header={<NavigationHeader title={t("safari.title")} />}>
      {regions.length === 0 ? (
        <EmptyState
          icon="binoculars"
          title={t("safari.empty.title")}
          message={t("safari.empty.message")}
        />
      ) : (
        <AppText color="textSecondary">{t("safari.introduction")}</AppText>
      )}
      {activeRegions.map((region) => (
        <ActiveRegionCard key={region.id} region={region} />
      ))}
      {inactiveRegions.length > 0 && (
        <Section title={t("safari.otherRegions")}>
          <Grid columnCount={columnCount}>
            {inactiveRegions.map((region) => (
              <InactiveRegionCard key={region.id} region={region} />
            ))}
          </Grid>
        </Section>
      )}
    </ScrollScreen>
  );
}
