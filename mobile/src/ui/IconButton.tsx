import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Icon, type IconName } from "./Icon";
import { createThemedStyles, MIN_TARGET_SIZE, radii } from "./theme";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "plain" | "tonal" | "primary" | "floating";
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={24} color={variant === "primary" ? "onPrimary" : "primary"} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  plain: {},
  tonal: { backgroundColor: colors.primaryContainer, borderRadius: radii.thumbnail },
  primary: { backgroundColor: colors.primary },
  floating: { width: 48, height: 48, backgroundColor: colors.surface, boxShadow: shadow },
}));
