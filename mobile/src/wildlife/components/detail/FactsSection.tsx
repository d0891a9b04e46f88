import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { Section } from "@/ui/Section";

export function FactsSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const facts = getText(species, "facts")
    .split("\n")
    .filter((line) => line.trim() !== "");
  if (facts.length === 0) return null;
  return (
    <Section title={t("wildlife.detail.facts")}>
      {facts.map((fact) => (
        <View key={fact} style={styles.fact}>
          <Icon name="star-four-points-small" />
          <AppText style={styles.text}>{fact}</AppText>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
  text: { flex: 1 },
});
