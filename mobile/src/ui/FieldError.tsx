import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <AppText role="alert" variant="secondary" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  message: { flex: 1 },
});
