import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/ui/useLayout";

interface ActionRowProps {
  children: ReactNode;
  action?: ReactNode;
}

/** A card's row of text with a control at its end or, at large text sizes, below it. */
export function ActionRow({ children, action }: ActionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <View style={[styles.text, !isLargeText && styles.rowText]}>{children}</View>
      {action ? <View style={isLargeText && styles.stackedAction}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 52, columnGap: 8, paddingLeft: 14, paddingRight: 10, paddingVertical: 4 },
  row: { flexDirection: "row", alignItems: "center" },
  text: { gap: 1, paddingVertical: 6 },
  rowText: { flex: 1 },
  stackedAction: { alignSelf: "flex-end" },
});
