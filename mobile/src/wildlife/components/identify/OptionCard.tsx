import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

interface OptionCardProps {
  role: "radio" | "checkbox";
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  role,
  label,
  isSelected,
  onPress,
  children,
  style,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      {children}
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="check" size={14} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  checkMark: {
    position: "absolute",
    top: 6,
    left: 6,
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primary,
  },
}));
