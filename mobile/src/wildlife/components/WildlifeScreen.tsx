import { SPECIES_GROUPS, type SpeciesGroup } from "@glannau/core/content/species";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContent } from "@/content/contentStore";
import { useLanguage } from "@/i18n/i18n";
import { searchByName } from "@/search/searchByName";
import { sortByName } from "@/search/sortByName";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { LargeTitle } from "@/ui/Header";
import { Screen } from "@/ui/Screen";
import { SearchField } from "@/ui/SearchField";
import { radii } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

import { filterSpecies } from "../filterSpecies";
import { useCurrentMonth } from "../hooks/useCurrentMonth";
import { SpeciesFilterChips } from "./SpeciesFilterChips";
import { SpeciesGrid } from "./SpeciesGrid";

/** The month filter is a route parameter, so that Home can switch it on in the mounted tab. */
function setThisMonth(isThisMonth: boolean): void {
  router.setParams({ thisMonth: String(isThisMonth) });
}

export function WildlifeScreen({ isThisMonth }: { isThisMonth: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const allSpecies = useContent().species;
  const currentMonth = useCurrentMonth();
  const [query, setQuery] = useState("");
  const [selectedGroup, setSelectedGroup] = useState<SpeciesGroup>();

  const isSearching = query.trim() !== "";
  const matches = isSearching ? searchByName(allSpecies, query) : sortByName(allSpecies, language);
  const species = filterSpecies(matches, {
    group: selectedGroup,
    month: isThisMonth && !isSearching ? currentMonth : undefined,
  });
  const sections = isSearching
    ? [{ title: t("wildlife.speciesCount", { count: species.length }), species }]
    : SPECIES_GROUPS.map((group) => ({
        title: t(`wildlife.groups.${group}`),
        species: filterSpecies(species, { group }),
      }));

  function clearFilters(): void {
    setSelectedGroup(undefined);
    setThisMonth(false);
  }

  const identifyAction = {
    label: t("wildlife.identify.title"),
    onPress: () => router.push("/identify"),
  };
  const noResults =
    matches.length > 0
      ? {
          message: t("wildlife.noResults.filteredMessage"),
          action: { label: t("wildlife.noResults.clearFilters"), onPress: clearFilters },
        }
      : { message: t("wildlife.noResults.message"), action: identifyAction };

  return (
    <Screen>
      <SpeciesGrid
        hasInvasiveTags
        sections={sections}
        emptyState={
          <EmptyState icon="binoculars" title={t("wildlife.noResults.title")} {...noResults} />
        }
        header={
          <View style={styles.header}>
            <LargeTitle
              title={t("wildlife.title")}
              trailing={
                <Button
                  isCompact
                  variant="tonal"
                  icon="help-circle-outline"
                  style={styles.identifyButton}
                  {...identifyAction}
                />
              }
            />
            <SearchField
              value={query}
              placeholder={t(isLargeText ? "common.search" : "wildlife.searchPlaceholder")}
              onChangeText={setQuery}
            />
            <SpeciesFilterChips
              selectedGroup={selectedGroup}
              hasMonthFilter={!isSearching}
              isThisMonth={isThisMonth}
              onSelectGroup={setSelectedGroup}
              onChangeThisMonth={setThisMonth}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  identifyButton: { paddingHorizontal: 12, borderRadius: radii.round },
});
