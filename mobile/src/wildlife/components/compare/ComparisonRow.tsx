import type { Species } from "@glannau/core/content/species";
import type { ReactElement, ReactNode } from "react";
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
  renderCell: (species: Species) => ReactNode;
}

export function ComparisonRow({
  title,
  pair,
  columnCount,
  renderCell,
}: ComparisonRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="primary">
        {title}
      </AppText>
      <Grid columnCount={columnCount} gap={COLUMN_GAP}>
        {pair.map((species) => (
          <View key={species.id} style={styles.cell}>
            {columnCount === 1 && <ContentText item={species} field="name" variant="name" />}
            {renderCell(species)}
          </View>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 8, paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.border },
  cell: { gap: 4 },
}));
