import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { Card } from "@/ui/Card";
import { Section } from "@/ui/Section";

import { CodeLinkRow } from "../CodeLinkRow";

export function ConductSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  if (getText(species, "conduct") === "") return null;
  return (
    <Section
      title={t(species.isInvasive ? "wildlife.invasives.ifYouFindOne" : "wildlife.detail.conduct")}
    >
      <Card>
        <ContentText item={species} field="conduct" style={styles.advice} />
        <CodeLinkRow codeId={species.codeId} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  advice: { padding: 16 },
});
