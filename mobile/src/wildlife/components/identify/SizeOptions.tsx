import { SIZE_CLASSES, type SizeClass } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
import { useIsLargeText } from "@/ui/useLayout";

import { OptionCard } from "./OptionCard";
import { SizeRuler } from "./SizeRuler";
import { SizeThumbnail } from "./SizeThumbnail";

const THUMBNAIL_SIZE = 76;

interface SizeOptionsProps {
  selectedSizeClass: SizeClass | undefined;
  onSelect: (sizeClass: SizeClass) => void;
}

export function SizeOptions({ selectedSizeClass, onSelect }: SizeOptionsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Grid columnCount={1} gap={8}>
      {SIZE_CLASSES.map((sizeClass) => {
        const title = t(`wildlife.identify.sizeClasses.${sizeClass}`);
        const range = t(`wildlife.identify.sizeRanges.${sizeClass}`);
        return (
          <OptionCard
            key={sizeClass}
            role="radio"
            label={`${title}, ${range}`}
            isSelected={sizeClass === selectedSizeClass}
            onPress={() => onSelect(sizeClass)}
            style={styles.option}
          >
            {!isLargeText && <SizeThumbnail sizeClass={sizeClass} size={THUMBNAIL_SIZE} />}
            <View style={styles.content}>
              <AppText variant="name">{title}</AppText>
              <AppText variant="secondary" color="textSecondary" style={styles.range}>
                {range}
              </AppText>
              <SizeRuler sizeClass={sizeClass} />
            </View>
          </OptionCard>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", gap: 8, padding: 8 },
  content: { flex: 1, paddingHorizontal: 6, paddingVertical: 4 },
  range: { marginBottom: 6 },
});
