import type { Zone } from "@glannau/core/content/zone";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, MAX_OVERLAY_TEXT_SCALE, MIN_TARGET_SIZE, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";
import { ZoneIcon } from "@/zones/components/ZoneIcon";

interface CurrentZoneCardProps {
  zone: Zone;
  /** Leaves out what to do in the zone, and takes only the width that it needs. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A floating card that says the user is in `zone`, and opens it. */
export function CurrentZoneCard({ zone, isCompact, style }: CurrentZoneCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const title = t(`zones.types.${zone.type}.inside`);
  const action = t(`zones.types.${zone.type}.action`);
  return (
    <Touchable
      role="button"
      label={`${title}. ${action}`}
      onPress={() => router.push(`/zones/${zone.id}`)}
      style={[styles.card, isCompact ? styles.compact : isLargeText && styles.stacked, style]}
    >
      <ZoneIcon type={zone.type} size={isCompact ? 28 : 44} />
      <View style={styles.text}>
        {isCompact ? (
          <AppText variant="label" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
            {title}
          </AppText>
        ) : (
          <>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {action}
            </AppText>
          </>
        )}
      </View>
      {!isLargeText && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  card: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  compact: { maxWidth: "100%", alignSelf: "flex-start", gap: 8, padding: 8, borderRadius: 22 },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  text: { flexGrow: 1, flexShrink: 1 },
}));
