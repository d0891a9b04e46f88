import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/ui/useLayout";

interface ActionRowProps {
  children: ReactNode;
  action: ReactNode;
}

/** A card's row of text with a control at its end or, at large text sizes, below it. */
export function ActionRow({ children, action }: ActionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      <View style={[styles.text, !isLargeText && styles.rowText]}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { paddingHorizontal: 14, paddingTop: 4, paddingBottom: 14 },
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 4,
  },
  text: { gap: 1, paddingVertical: 6 },
  rowText: { flex: 1 },
});
