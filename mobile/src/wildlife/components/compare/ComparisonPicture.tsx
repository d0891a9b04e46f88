import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { Icon } from "@/ui/Icon";
import { openSpecies } from "@/ui/openSpecies";
import { radii, SCREEN_MARGIN } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { AnnotatedIllustration } from "../AnnotatedIllustration";

const BADGE_SCALE = 0.7;

interface ComparisonPictureProps {
  species: Species;
  columnCount: number;
}

export function ComparisonPicture({ species, columnCount }: ComparisonPictureProps): ReactElement {
  const getText = useContentText();
  const height = (useWindowDimensions().width - 2 * SCREEN_MARGIN) / columnCount;
  return (
    <Touchable
      role="button"
      label={getText(species, "name")}
      onPress={() => openSpecies(species.id)}
    >
      <View style={styles.frame}>
        <AnnotatedIllustration species={species} height={height} badgeScale={BADGE_SCALE} />
      </View>
      <View style={styles.caption}>
        <ContentText item={species} field="name" variant="name" style={styles.name} />
        <Icon name="chevron-right" color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.card },
  caption: { flexDirection: "row", alignItems: "center", marginTop: 8 },
  name: { flexShrink: 1 },
});
