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
import { EmptyState } from "@/ui/EmptyState";
import { SearchField } from "@/ui/SearchField";
import { SCREEN_MARGIN } from "@/ui/theme";

import { isSpeciesOfType } from "../../form/formValues";
import { isSpecies, type Subject } from "../../subject";
import { FullScreenModal } from "../FullScreenModal";
import { SubjectRow } from "./SubjectRow";
import { UnidentifiedRow } from "./UnidentifiedRow";

interface SubjectPickerProps {
  type: ReportType;
  selectedId: string | undefined;
  /** Receives undefined for "Not sure" and "A new site". */
  onSelect: (subject: Subject | undefined) => void;
  onClose: () => void;
}

function useMatchingSubjects(type: ReportType, query: string): Subject[] {
  const content = useContent();
  const language = useLanguage();
  const subjects: Subject[] = type === "archaeology" ? content.sites : content.species;
  const matches =
    query.trim() === "" ? sortByName(subjects, language) : searchByName(subjects, query);
  return matches.filter((subject) =>
    isSpecies(subject) ? isSpeciesOfType(subject, type) : subject.kind === "archaeology",
  );
}

export function SubjectPicker({
  type,
  selectedId,
  onSelect,
  onClose,
}: SubjectPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const subjects = useMatchingSubjects(type, query);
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
        data={subjects}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SubjectRow
            subject={item}
            trailingIcon={item.id === selectedId ? "check-circle" : undefined}
            onPress={() => onSelect(item)}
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
