import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Card } from "@/ui/Card";
import type { IconName } from "@/ui/Icon";
import { IconDisc } from "@/ui/IconDisc";
import { MarkdownText } from "@/ui/MarkdownText";
import { useIsLargeText } from "@/ui/useLayout";

const TOPIC_ICONS = {
  location: "crosshairs-gps",
  reports: "clipboard-text-outline",
  choices: "tune-variant",
} satisfies Record<string, IconName>;

export function PrivacySection({ topic }: { topic: keyof typeof TOPIC_ICONS }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconDisc icon={TOPIC_ICONS[topic]} />}
        <AppText role="heading" variant="heading" style={styles.title}>
          {t(`privacy.${topic}.title`)}
        </AppText>
      </View>
      <MarkdownText markdown={t(`privacy.${topic}.body`)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The last Markdown block has its own bottom margin.
  card: { gap: 12, paddingBottom: 6 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
