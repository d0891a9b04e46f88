import type { Principle } from "@glannau/core/content/code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";
import { useIsLargeText } from "@/ui/useLayout";

const PRINCIPLE_ICONS: Record<Principle, IconName> = {
  planAhead: "map-marker-path",
  keepDistance: "arrow-expand-horizontal",
  reduceSpeed: "speedometer-slow",
};

interface PrincipleListProps {
  tips: readonly { principle: Principle; text: string }[];
}

/** The principles of conduct, each with its tip for one zone type or code. */
export function PrincipleList({ tips }: PrincipleListProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {tips.map(({ principle, text }) => (
        <View key={principle} accessible style={styles.row}>
          {!isLargeText && <Icon name={PRINCIPLE_ICONS[principle]} />}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`zones.principles.${principle}`)}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  row: { flexDirection: "row", gap: 12 },
  text: { flex: 1 },
});
