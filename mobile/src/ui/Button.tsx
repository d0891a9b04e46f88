import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { createThemedStyles, MIN_TARGET_SIZE, radii, useTheme } from "./theme";
import type { ColorRole } from "./themeColors";
import { Touchable } from "./Touchable";
import { useIsLargeText } from "./useLayout";

const LABEL_COLORS = {
  primary: "onPrimary",
  tonal: "primary",
  text: "primary",
  destructive: "error",
} satisfies Record<string, ColorRole>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where "Change" or "Retry" alone would be ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = "primary",
  icon,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      role="button"
      label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && !isLargeText && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={color} />
      )}
      <AppText variant={isCompact ? "label" : "bodyStrong"} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, gap: 6, paddingHorizontal: 16, paddingVertical: 8 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  text: { paddingHorizontal: 8 },
  destructive: { backgroundColor: colors.errorContainer },
  label: { flexShrink: 1, textAlign: "center" },
}));
