import { SIZE_CLASSES, type SizeClass } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
import { Icon, type IconName } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";

import { OptionCard } from "./OptionCard";

const SIZE_ICONS: Record<SizeClass, { name: IconName; size: number }> = {
  tiny: { name: "thumb-up", size: 20 },
  small: { name: "hand-back-right", size: 28 },
  medium: { name: "bag-personal", size: 36 },
  large: { name: "human-child", size: 48 },
  huge: { name: "human-male", size: 66 },
};

interface SizeOptionsProps {
  selectedSizeClass: SizeClass | undefined;
  onSelect: (sizeClass: SizeClass) => void;
}

export function SizeOptions({ selectedSizeClass, onSelect }: SizeOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
            <View style={styles.iconFrame}>
              <Icon {...SIZE_ICONS[sizeClass]} />
            </View>
            <View style={styles.text}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {range}
              </AppText>
            </View>
          </OptionCard>
        );
      })}
    </Grid>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flexDirection: "row", alignItems: "center", gap: 14, padding: 8 },
  iconFrame: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
