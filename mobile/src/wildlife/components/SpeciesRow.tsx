import type { Species } from "@glannau/core/content/species";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { PressableCard } from "@/ui/Card";
import { radii } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

import { SpeciesImage } from "./SpeciesImage";

interface SpeciesRowProps {
  species: Species;
  label: string;
  onPress: () => void;
  /** The lines under the name. */
  children: ReactNode;
  /** Puts a full-width picture above the text, as large text sizes always do. */
  isProminent?: boolean;
}

export function SpeciesRow({
  species,
  label,
  onPress,
  children,
  isProminent,
}: SpeciesRowProps): ReactElement {
  const isStacked = useIsLargeText() || isProminent;
  return (
    <PressableCard label={label} onPress={onPress} style={!isStacked && styles.row}>
      <SpeciesImage species={species} style={isStacked ? styles.picture : styles.thumbnail} />
      <View style={styles.text}>
        <ContentText item={species} field="name" variant={isProminent ? "heading" : "name"} />
        {children}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  picture: { aspectRatio: 4 / 3 },
  thumbnail: {
    width: 92,
    height: 92,
    marginVertical: 10,
    marginLeft: 10,
    borderRadius: radii.thumbnail,
  },
  text: { flexShrink: 1, gap: 3, paddingVertical: 12, paddingHorizontal: 14 },
});
