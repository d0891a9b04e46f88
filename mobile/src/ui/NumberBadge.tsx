import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { createThemedStyles, fonts, radii } from "./theme";
import { lightTheme } from "./themeColors";

export const BADGE_SIZE = 26;

interface NumberBadgeProps {
  value: number;
  /** Illustrations are pale in both themes, so a badge on one keeps the light colours. */
  isOnPicture?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NumberBadge({ value, isOnPicture, style }: NumberBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, isOnPicture && styles.pictureBadge, style]}>
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={1.2}
        style={[styles.value, isOnPicture && styles.pictureValue]}
      >
        {value}
      </AppText>
    </View>
  );
}

export function NumberedRow({
  value,
  children,
}: {
  value: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <NumberBadge value={value} />
      <View style={styles.rowContent}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  pictureBadge: {
    borderWidth: 1.5,
    borderColor: lightTheme.colors.onPrimary,
    backgroundColor: lightTheme.colors.primary,
  },
  value: { color: colors.onPrimary, fontFamily: fonts.bold },
  pictureValue: { color: lightTheme.colors.onPrimary },
  row: { flexDirection: "row", gap: 10 },
  rowContent: { flex: 1, justifyContent: "center" },
}));
