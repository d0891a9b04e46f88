import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { radii, type Tone, tones, useTheme } from "./theme";
import { useAnnouncement } from "./useAnnouncement";
import { useIsLargeText } from "./useLayout";

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  /** An `error` banner is announced to screen readers. */
  tone?: Tone;
  action?: ButtonProps;
}

export function Banner({ icon, message, title, tone = "info", action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  const isError = tone === "error";
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.banner, !isLargeText && styles.row, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText variant="secondary">{message}</AppText>
        {action && <Button isCompact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 12, padding: 14, borderRadius: radii.button },
  row: { flexDirection: "row" },
  content: { flexShrink: 1, gap: 2, justifyContent: "center" },
  action: { alignSelf: "flex-start", marginTop: 8 },
});
