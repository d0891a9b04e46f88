import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Section } from "@/ui/Section";
import { applyOpacity, createThemedStyles, radii } from "@/ui/theme";

export function FactsSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const getText = useContentText();
  const facts = getText(species, "facts")
    .split("\n")
    .filter((line) => line.trim() !== "");
  if (facts.length === 0) return null;

  const [firstFact, ...otherFacts] = facts;
  return (
    <Section title={t("wildlife.detail.facts")}>
      <View style={styles.panel}>
        <AppText variant="name" color="primary">
          {firstFact}
        </AppText>
        {otherFacts.map((fact) => (
          <View key={fact} style={styles.fact}>
            <AppText variant="secondary">{fact}</AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  fact: { paddingTop: 12, borderTopWidth: 1, borderTopColor: applyOpacity(colors.primary, 0.18) },
}));
