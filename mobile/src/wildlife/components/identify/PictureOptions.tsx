import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
import { radii } from "@/ui/theme";
import { useColumnCount } from "@/ui/useLayout";

import { OptionCard } from "./OptionCard";

const MIN_OPTION_WIDTH = 104;

interface PictureOptionsProps<Value> {
  values: readonly Value[];
  selectedValue: Value | undefined;
  maxColumnCount: number;
  getLabel: (value: Value) => string;
  getIllustrationId: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function PictureOptions<Value extends string>({
  values,
  selectedValue,
  maxColumnCount,
  getLabel,
  getIllustrationId,
  onSelect,
}: PictureOptionsProps<Value>): ReactElement {
  const columnCount = useColumnCount(MIN_OPTION_WIDTH, maxColumnCount);
  const isList = columnCount === 1;
  return (
    <Grid columnCount={columnCount} gap={8}>
      {values.map((value) => (
        <OptionCard
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={isList && styles.row}
        >
          <ContentImage
            illustrationId={getIllustrationId(value)}
            style={isList ? styles.thumbnail : styles.picture}
          />
          <AppText
            variant={columnCount > 2 ? "captionStrong" : "label"}
            style={isList ? styles.rowLabel : styles.label}
          >
            {getLabel(value)}
          </AppText>
        </OptionCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, padding: 8 },
  thumbnail: { width: 76, height: 76, borderRadius: radii.thumbnail },
  rowLabel: { flex: 1 },
  picture: { aspectRatio: 4 / 3 },
  label: { marginVertical: "auto", paddingHorizontal: 6, paddingVertical: 7, textAlign: "center" },
});
