import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";

export function ReportTile(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const title = t("home.report");
  const subtitle = t("home.reportPrompt");
  return (
    <Touchable
      role="button"
      label={`${title}, ${subtitle}`}
      onPress={() => router.push("/report/new")}
      style={styles.tile}
    >
      {!isLargeText && <Icon name="camera-plus-outline" size={28} color="onPrimary" />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onPrimary">
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {subtitle}
        </AppText>
      </View>
      <Icon name="arrow-right" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
}));
