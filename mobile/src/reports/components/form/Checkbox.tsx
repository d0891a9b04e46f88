import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { MIN_TARGET_SIZE } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  isInvalid?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, isInvalid, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={28}
        color={isInvalid ? "error" : "primary"}
      />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 8,
    paddingVertical: 8,
  },
  label: { flex: 1, alignSelf: "center" },
});
