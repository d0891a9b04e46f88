import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";
import { useIsLargeText } from "./useLayout";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={isLargeText ? 28 : 20} color="error" />
      <AppText role="alert" variant="secondary" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  message: { flex: 1 },
});
