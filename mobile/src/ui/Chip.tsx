import type { ReactElement, ReactNode } from "react";
import { ScrollView, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { createThemedStyles, MIN_TARGET_SIZE, radii, SCREEN_MARGIN } from "./theme";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for an independent toggle. */
  role?: "radio" | "checkbox";
  icon?: IconName;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? "onPrimary" : "primary"} />}
      <AppText variant="label" color={isSelected ? "onPrimary" : "text"} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A scrolling row of chips. Inside the screen margins, it extends to the edges of the screen. */
export function ChipRow({ children, style }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
}));
