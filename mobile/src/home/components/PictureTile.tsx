import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { PressableCard } from "@/ui/Card";

export const TILE_PICTURE_HEIGHT = 104;

interface PictureTileProps {
  title: string;
  subtitle: string;
  picture: ReactNode;
  onPress: () => void;
}

export function PictureTile({ title, subtitle, picture, onPress }: PictureTileProps): ReactElement {
  return (
    <PressableCard label={`${title}, ${subtitle}`} onPress={onPress} style={styles.tile}>
      {picture}
      <View style={styles.text}>
        <AppText variant="name">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  text: { paddingHorizontal: 12, paddingVertical: 10 },
});
