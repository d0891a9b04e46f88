import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";

import { getCompassPoint } from "../../viewer/directions";

export function Compass({ bearingDeg }: { bearingDeg: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`safari.viewer.directions.${getCompassPoint(bearingDeg)}`);
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <Icon name="compass-outline" size={18} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  container: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadow,
    pointerEvents: "none",
  },
  label: { flexShrink: 1 },
}));
