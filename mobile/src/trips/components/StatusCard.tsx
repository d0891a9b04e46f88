import type { Zone } from "@glannau/core/content/zone";
import type { SegmentMatch } from "@glannau/core/geo/polygonIndex";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useContentText } from "@/content/useContentText";
import { formatDistance } from "@/i18n/formatDistance";
import { AppText, type AppTextProps } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";
import { createThemedStyles, MAX_OVERLAY_TEXT_SCALE, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useIsLargeText } from "@/ui/useLayout";
import { ZoneIcon } from "@/zones/components/ZoneIcon";

const MESSAGE_ICONS = {
  waiting: "crosshairs-question",
  lost: "crosshairs-off",
  stationary: "waves",
  clear: "binoculars",
} satisfies Record<string, IconName>;

function CardText(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE} {...props} />;
}

interface ZoneStatusCardProps extends SegmentMatch<Zone> {
  isActionHidden?: boolean;
}

/** A zone and what to do there, readable at arm's length. An `entryDistanceM` of 0 means inside. */
export function ZoneStatusCard({
  item: zone,
  entryDistanceM,
  isActionHidden,
}: ZoneStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const getText = useContentText();
  const color = useTheme().zoneColors[zone.type];
  const distance = entryDistanceM > 0 ? formatDistance(entryDistanceM) : undefined;
  const title = t(`zones.types.${zone.type}.${distance ? "ahead" : "inside"}`);
  const name = getText(zone, "name");
  const action = t(`zones.types.${zone.type}.action`);

  return (
    <Touchable
      role="button"
      label={[title, distance, name, action].filter(Boolean).join(". ")}
      onPress={() => router.push(`/zones/${zone.id}`)}
      style={[styles.card, { borderColor: color }]}
    >
      <View style={styles.header}>
        {!isLargeText && <ZoneIcon type={zone.type} size={56} />}
        <View style={styles.headerText}>
          {distance && (
            <CardText variant="figure" style={styles.distance}>
              {distance}
            </CardText>
          )}
          <CardText variant="bodyStrong" style={[styles.title, { color }]}>
            {title}
          </CardText>
          <CardText variant="secondary" color="textSecondary">
            {name}
          </CardText>
        </View>
      </View>
      {!isActionHidden && <CardText>{action}</CardText>}
    </Touchable>
  );
}

interface MessageStatusCardProps {
  kind: keyof typeof MESSAGE_ICONS;
  detail?: string;
}

export function MessageStatusCard({ kind, detail }: MessageStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isLost = kind === "lost";
  const title = t(`trips.status.${kind}.title`);
  useAnnouncement(isLost ? title : undefined);

  return (
    <View role={isLost ? "alert" : undefined} style={[styles.card, isLost && styles.lostCard]}>
      <View style={styles.header}>
        {!isLargeText && (
          <Icon name={MESSAGE_ICONS[kind]} size={32} color={isLost ? "error" : "primary"} />
        )}
        <View style={styles.headerText}>
          <CardText variant="bodyStrong" color={isLost ? "error" : "text"} style={styles.title}>
            {title}
          </CardText>
          {detail && (
            <CardText variant="secondary" color="textSecondary">
              {detail}
            </CardText>
          )}
        </View>
      </View>
      <CardText>{t(`trips.status.${kind}.message`)}</CardText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  card: {
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  lostCard: { borderColor: colors.error },
  header: { flexDirection: "row", alignItems: "center", gap: 14 },
  headerText: { flex: 1 },
  distance: { fontSize: 38, lineHeight: 42 },
  title: { fontSize: 18, lineHeight: 23 },
}));
