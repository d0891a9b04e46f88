import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useLanguage } from "@/i18n/i18n";
import { searchByName } from "@/search/searchByName";
import { sortByName } from "@/search/sortByName";
import { Banner } from "@/ui/Banner";
import { NavigationHeader } from "@/ui/Header";
import { ScrollScreen } from "@/ui/Screen";
import { SearchField } from "@/ui/SearchField";
import { showOnMap } from "@/ui/showOnMap";

import { ZoneList } from "./ZoneList";

/** Searches every zone by name, including those of hidden layers, and opens one on the map. */
export function ZoneSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { zones } = useContent();
  const [query, setQuery] = useState("");
  const matchingZones =
    query.trim() === "" ? sortByName(zones, language) : searchByName(zones, query);

  return (
    <ScrollScreen header={<NavigationHeader title={t("zones.search.title")} />}>
      <SearchField
        value={query}
        placeholder={t("zones.search.placeholder")}
        onChangeText={setQuery}
      />
      {matchingZones.length > 0 ? (
        <ZoneList zones={matchingZones} onSelect={(zoneId) => showOnMap({ zoneId })} />
      ) : (
        // The keyboard would cover a vertically centred `EmptyState`.
        <Banner icon="map-search-outline" message={t("zones.search.noResults")} />
      )}
    </ScrollScreen>
  );
}
