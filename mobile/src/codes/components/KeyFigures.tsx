import type { Code } from "@glannau/core/content/code";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { createThemedStyles, radii } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

export function KeyFigures({ figures }: { figures: Code["keyFigures"] }): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (figures.length === 0) return null;
  return (
    <View style={styles.list}>
      {figures.map((figure, index) => (
        <View key={index} accessible style={[styles.figure, !isLargeText && styles.row]}>
          <ContentText
            variant="heading"
            color="primary"
            item={figure}
            field="value"
            style={!isLargeText && styles.value}
          />
          <ContentText variant="secondary" item={figure} field="label" style={styles.label} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 2, overflow: "hidden", borderRadius: radii.card },
  figure: { paddingHorizontal: 16, paddingVertical: 12, backgroundColor: colors.primaryContainer },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  value: { width: 118, flexShrink: 0 },
  label: { flexShrink: 1 },
}));
