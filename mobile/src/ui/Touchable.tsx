import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

interface TouchableProps extends Omit<PressableProps, "style"> {
  role: Role;
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and a label, and dims while pressed. */
export function Touchable({
  label,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
