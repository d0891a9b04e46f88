import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Section } from "@/ui/Section";

import { openComparison } from "../../speciesRoutes";
import { SpeciesRow } from "../SpeciesRow";

export function SimilarSpeciesSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const allSpecies = useContent().species;
  const comparisons = species.similarSpecies.flatMap((entry) => {
    const otherSpecies = allSpecies.find(({ id }) => id === entry.speciesId);
    return otherSpecies ? [{ otherSpecies, difference: getText(entry, "difference") }] : [];
  });
  if (comparisons.length === 0) return null;

  return (
    <Section title={t("wildlife.detail.similarSpecies")}>
      {comparisons.map(({ otherSpecies, difference }) => (
        <SpeciesRow
          key={otherSpecies.id}
          species={otherSpecies}
          label={t("wildlife.compare.actionLabel", {
            name: getText(otherSpecies, "name"),
            difference,
          })}
          onPress={() => openComparison(species.id, otherSpecies.id)}
        >
          <AppText variant="secondary" color="textSecondary">
            {difference}
          </AppText>
          <AppText variant="label" color="primary">
            {t("wildlife.compare.action")}
          </AppText>
        </SpeciesRow>
      ))}
    </Section>
  );
}
