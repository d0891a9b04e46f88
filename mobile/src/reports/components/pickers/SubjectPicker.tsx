import type { LatLon } from "@glannau/core/geo/geometry";
import type { ReportType } from "@glannau/core/reports/report";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useContent } from "@/content/contentStore";
import { useLanguage } from "@/i18n/i18n";
import { searchByName } from "@/search/searchByName";
import { sortByName } from "@/search/sortByName";
import { sortSites } from "@/search/sortSites";
import { EmptyState } from "@/ui/EmptyState";
import { SearchField } from "@/ui/SearchField";
import { SCREEN_MARGIN } from "@/ui/theme";

import { isSpeciesOfType } from "../../form/formValues";
import type { Subject } from "../../subject";
import { FullScreenModal } from "../FullScreenModal";
import { SubjectRow } from "./SubjectRow";
import { UnidentifiedRow } from "./UnidentifiedRow";

interface SubjectPickerProps {
  type: ReportType;
  selectedId: string | undefined;
  /** The report's position, from which sites are listed nearest first. */
  point: LatLon | undefined;
  /** Receives undefined for "Not sure" and "A new site". */
  onSelect: (subject: Subject | undefined) => void;
  onClose: () => void;
}

interface SubjectOption {
  subject: Subject;
  distanceM?: number;
}

function useSubjectOptions(type: ReportType, query: string, point?: LatLon): SubjectOption[] {
  const { sites, species } = useContent();
  const language = useLanguage();
  const isSearching = query.trim() !== "";
  if (type === "archaeology") {
    const matchingSites = isSearching ? searchByName(sites, query) : sites;
    return sortSites(matchingSites, point, language)
      .filter(({ site }) => site.kind === "archaeology")
      .map(({ site, distanceM }) => ({ subject: site, distanceM }));
  }

  const matchingSpecies = isSearching
    ? searchByName(species, query)
    : sortByName(species, language);
  return matchingSpecies
    .filter((subject) => isSpeciesOfType(subject, type))
    .map((subject) => ({ subject }));
}

export function SubjectPicker({
  type,
  selectedId,
  point,
  onSelect,
  onClose,
}: SubjectPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const options = useSubjectOptions(type, query, point);
  const isSite = type === "archaeology";

  return (
    <FullScreenModal
      title={t(isSite ? "reports.subject.chooseSite" : "reports.subject.chooseSpecies")}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          value={query}
          placeholder={t(isSite ? "reports.subject.searchSites" : "reports.subject.searchSpecies")}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={options}
        keyExtractor={({ subject }) => subject.id}
        renderItem={({ item }) => (
          <SubjectRow
            {...item}
            trailingIcon={item.subject.id === selectedId ? "check-circle" : undefined}
            onPress={() => onSelect(item.subject)}
          />
        )}
        ListHeaderComponent={<UnidentifiedRow type={type} onPress={() => onSelect(undefined)} />}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t("reports.subject.noResultsTitle")}
            message={t("reports.subject.noResultsMessage")}
          />
        }
        ListFooterComponent={<SafeAreaView edges={["bottom"]} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  list: { paddingHorizontal: SCREEN_MARGIN / 2 },
});
