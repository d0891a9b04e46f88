import type { Zone } from "@glannau/core/content/zone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { ContentText } from "@/content/components/ContentText";
import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { Grid } from "@/ui/Grid";
import { openSpecies } from "@/ui/openSpecies";
import { Section } from "@/ui/Section";
import { radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useColumnCount } from "@/ui/useLayout";

const MIN_COLUMN_WIDTH = 135;

export function ZoneSpecies({ zone }: { zone: Zone }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 3);
  const protectedSpecies = useContent().species.filter(({ id }) => zone.speciesIds.includes(id));
  if (protectedSpecies.length === 0) return null;
  return (
    <Section title={t("zones.protectedSpecies")}>
      <Grid columnCount={columnCount} gap={12}>
        {protectedSpecies.map((species) => (
          <Touchable
            key={species.id}
            role="button"
            label={getText(species, "name")}
            onPress={() => openSpecies(species.id)}
            style={styles.tile}
          >
            <ContentImage
              illustrationId={species.id}
              photo={species.photos[0]}
              style={styles.picture}
            />
            <ContentText variant="name" item={species} field="name" />
          </Touchable>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  picture: { aspectRatio: 4 / 3, borderRadius: radii.card },
});
