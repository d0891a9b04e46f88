import type { Site } from "@glannau/core/content/site";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/ui/Chip";

import { getSiteCategories, type SiteFilter } from "../siteFilters";

interface SiteFilterChipsProps {
  sites: readonly Site[];
  selectedFilter: SiteFilter | undefined;
  onSelect: (filter: SiteFilter | undefined) => void;
}

/** Offers only the kinds and categories that occur in `sites`, so no choice gives an empty list. */
export function SiteFilterChips({
  sites,
  selectedFilter,
  onSelect,
}: SiteFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const kinds = [...new Set(sites.map(({ kind }) => kind))].sort();
  const options = [
    { filter: undefined, label: t("common.all") },
    ...(kinds.length > 1 ? kinds : []).map((kind) => ({
      filter: kind,
      label: t(`sites.kinds.${kind}`),
    })),
    ...getSiteCategories(sites).map((category) => ({
      filter: category,
      label: t(`sites.categories.${category}.filter`),
    })),
  ];
  return (
    <ChipRow>
      {options.map(({ filter, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}
