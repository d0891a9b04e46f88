import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { MIN_TARGET_SIZE } from "./theme";

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

interface NavigationHeaderProps extends HeaderProps {
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  onBack?: () => void;
}

/** The bar at the top of a pushed or modal screen. */
export function NavigationHeader({
  title,
  trailing,
  isModal,
  onBack = navigateBack,
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? "close" : "chevron-left"}
          label={t(isModal ? "common.close" : "common.back")}
          onPress={onBack}
        />
      </View>
      <AppText
        role="heading"
        variant="bodyStrong"
        maxFontSizeMultiplier={1.4}
        style={styles.barTitle}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

/** The large title at the top of a tab. */
export function LargeTitle({ title, trailing }: HeaderProps): ReactElement {
  return (
    <View style={styles.largeTitleRow}>
      <AppText role="heading" variant="title" style={styles.largeTitle}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TARGET_SIZE },
  trailingSide: { alignItems: "flex-end" },
  barTitle: { flexShrink: 1, textAlign: "center", fontSize: 17 },
  largeTitleRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  largeTitle: { flexShrink: 1 },
});
