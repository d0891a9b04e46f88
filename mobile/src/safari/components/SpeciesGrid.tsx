import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
import { openSpecies } from "@/ui/openSpecies";
import { Touchable } from "@/ui/Touchable";
import { useColumnCount } from "@/ui/useLayout";

import { SpeciesPicture, type SpeciesPictureProps } from "./SpeciesPicture";

const MIN_COLUMN_WIDTH = 104;
const MAX_COLUMN_COUNT = 3;

function SpeciesTile({ species, isReported }: SpeciesPictureProps): ReactElement {
  const { t } = useTranslation();
  const name = useContentText()(species, "name");
  return (
    <Touchable
      role="button"
      label={isReported ? `${name}, ${t("safari.big5.reported")}` : name}
      onPress={() => openSpecies(species.id)}
      style={styles.tile}
    >
      <SpeciesPicture species={species} isReported={isReported} />
      <ContentText item={species} field="name" variant="name" style={styles.name} />
      {isReported && (
        <AppText variant="captionStrong" color="success">
          {t("safari.big5.reported")}
        </AppText>
      )}
    </Touchable>
  );
}

interface SpeciesGridProps {
  items: readonly SpeciesPictureProps[];
  /** A last cell. */
  children?: ReactNode;
}

export function SpeciesGrid({ items, children }: SpeciesGridProps): ReactElement {
  return (
    <Grid columnCount={useColumnCount(MIN_COLUMN_WIDTH, MAX_COLUMN_COUNT)}>
      {items.map((item) => (
        <SpeciesTile key={item.species.id} {...item} />
      ))}
      {children}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: 4 },
  name: { marginTop: 6, fontSize: 15, lineHeight: 19 },
});
