import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { applyOpacity, radii, type Tone, tones, useTheme } from "./theme";
import { useIsLargeText } from "./useLayout";

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** A colour outside the role palette, such as a zone's. It overrides `tone`. */
  tint?: string;
}

/** A small read-only label, such as a habitat or a report's status. */
export function Tag({ label, icon, tone = "info", tint }: TagProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  const backgroundColor = tint ? applyOpacity(tint, 0.14) : colors[background];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={isLargeText ? 20 : 15} color={foreground} tint={tint} />}
      <AppText variant="captionStrong" color={tint ? "text" : foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function TagList({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
  list: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
