import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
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
  return (
    <Grid columnCount={columnCount} gap={8}>
      {values.map((value) => (
        <OptionCard
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        >
          <ContentImage illustrationId={getIllustrationId(value)} style={styles.picture} />
          <AppText variant={columnCount > 2 ? "captionStrong" : "label"} style={styles.label}>
            {getLabel(value)}
          </AppText>
        </OptionCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3 },
  label: { marginVertical: "auto", paddingHorizontal: 6, paddingVertical: 7, textAlign: "center" },
});
