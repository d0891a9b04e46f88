import { Alert, Linking } from "react-native";

import type { DialogService } from "@/services/dialogs";

export const nativeDialogs: DialogService = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  openSystemSettings: () => Linking.openSettings(),
};
