import type { Species } from "@glannau/core/content/species";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
import { createThemedStyles } from "@/ui/theme";

export const COLUMN_GAP = 12;

interface ComparisonRowProps {
  title: string;
  pair: readonly Species[];
  /** In one column, each cell starts with the name of its species. */
  columnCount: number;
  /** Cells per species. In two columns, cells with the same `rowIndex` are aligned. */
  rowCount?: number;
  renderCell: (species: Species, rowIndex: number) => ReactNode;
}

export function ComparisonRow({
  title,
  pair,
  columnCount,
  rowCount = 1,
  renderCell,
}: ComparisonRowProps): ReactElement {
  const styles = useStyles();
  const rowIndexes = Array.from({ length: rowCount }, (_row, rowIndex) => rowIndex);
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {columnCount === 1
        ? pair.map((species) => (
            <View key={species.id} style={styles.cell}>
              <ContentText item={species} field="name" variant="label" color="primary" />
              {rowIndexes.map((rowIndex) => (
                <Fragment key={rowIndex}>{renderCell(species, rowIndex)}</Fragment>
              ))}
            </View>
          ))
        : rowIndexes.map((rowIndex) => (
            <Grid key={rowIndex} columnCount={columnCount} gap={COLUMN_GAP}>
              {pair.map((species) => (
                <Fragment key={species.id}>{renderCell(species, rowIndex)}</Fragment>
              ))}
            </Grid>
          ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 8, paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.border },
  cell: { gap: 6 },
}));
