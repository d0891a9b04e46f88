import { type Colour, COLOURS } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
import { applyOpacity, createThemedStyles, radii } from "@/ui/theme";
import { useColumnCount } from "@/ui/useLayout";

import { SWATCHES } from "./optionArtwork";
import { OptionCard } from "./OptionCard";

const MIN_OPTION_WIDTH = 135;

interface ColourOptionsProps {
  selectedColours: readonly Colour[] | undefined;
  /** Receives undefined when the last colour is deselected. */
  onChange: (colours: readonly Colour[] | undefined) => void;
}

export function ColourOptions({
  selectedColours = [],
  onChange,
}: ColourOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const columnCount = useColumnCount(MIN_OPTION_WIDTH, 2);

  function toggleColour(colour: Colour): void {
    const colours = selectedColours.includes(colour)
      ? selectedColours.filter((selectedColour) => selectedColour !== colour)
      : [...selectedColours, colour];
    onChange(colours.length > 0 ? colours : undefined);
  }

  return (
    <>
      <AppText color="textSecondary">{t("wildlife.identify.colourHint")}</AppText>
      <Grid columnCount={columnCount} gap={8}>
        {COLOURS.map((colour) => (
          <OptionCard
            key={colour}
            role="checkbox"
            label={t(`wildlife.identify.colours.${colour}`)}
            isSelected={selectedColours.includes(colour)}
            onPress={() => toggleColour(colour)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: SWATCHES[colour] }]} />
            <AppText variant="label" style={styles.label}>
              {t(`wildlife.identify.colours.${colour}`)}
            </AppText>
          </OptionCard>
        ))}
      </Grid>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 12,
    paddingLeft: 10,
    paddingRight: 4,
  },
  swatch: {
    width: 42,
    height: 42,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.25),
  },
  label: { flex: 1 },
}));
