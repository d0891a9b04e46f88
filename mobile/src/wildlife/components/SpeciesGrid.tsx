import type { Species } from "@glannau/core/content/species";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { SCREEN_MARGIN } from "@/ui/theme";
import { useColumnCount } from "@/ui/useLayout";

import { SpeciesCard } from "./SpeciesCard";

const MIN_CARD_WIDTH = 130;
const MAX_COLUMN_COUNT = 2;
const CELL_PADDING = 6;

interface SpeciesSection {
  title: string;
  species: readonly Species[];
}

/** A species, or the title of a section. */
type GridItem = Species | string;

interface SpeciesGridProps {
  /** A section with no species is left out. */
  sections: readonly SpeciesSection[];
  header: ReactElement;
  emptyState: ReactElement;
  footer?: ReactElement;
  hasInvasiveTags?: boolean;
}

export function SpeciesGrid({
  sections,
  header,
  emptyState,
  footer,
  hasInvasiveTags = false,
}: SpeciesGridProps): ReactElement {
  const columnCount = useColumnCount(MIN_CARD_WIDTH, MAX_COLUMN_COUNT);
  const items = sections.flatMap(({ title, species }): GridItem[] =>
    species.length > 0 ? [title, ...species] : [],
  );

  function renderItem({ item }: { item: GridItem }): ReactElement {
    return typeof item === "string" ? (
      <AppText role="heading" variant="heading" style={styles.title}>
        {item}
      </AppText>
    ) : (
      <View style={styles.cell}>
        <SpeciesCard species={item} hasInvasiveTag={hasInvasiveTags && item.isInvasive} />
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      getItemType={(item) => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === "string" ? columnCount : 1;
      }}
      // By default the list scrolls to keep a visible card in place when a filter changes the data.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.cell}>{header}</View>}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      ListFooterComponent={<View style={styles.cell}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingHorizontal: SCREEN_MARGIN - CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 16 },
  title: { paddingHorizontal: CELL_PADDING, paddingBottom: 10 },
});
