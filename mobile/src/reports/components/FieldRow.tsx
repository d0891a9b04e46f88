import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";
import { useIsLargeText } from "@/ui/useLayout";

interface FieldRowProps {
  /** Omitted at large text sizes. */
  icon: IconName;
  label?: string;
  children: ReactNode;
}

/** A card's row with a read-only value below its label. */
export function FieldRow({ icon, label, children }: FieldRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} />}
      <View style={styles.text}>
        {label ? (
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 1 },
});
