import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { i18n } from "@/i18n/i18n";
import { logFailure } from "@/logging/logFailure";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { createThemedStyles, radii, SCREEN_MARGIN, tones } from "./theme";

const TOAST_ICONS = {
  success: "check-circle",
  info: "information",
  error: "alert-circle",
} as const;

type ToastTone = keyof typeof TOAST_ICONS;

export function showToast(message: string, tone: ToastTone = "success"): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Lets `task`, which the user started, finish. If it rejects, logs it under `operation` and tells the user. */
export function runUserAction(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    logFailure(operation, error);
    showToast(i18n.t("common.actionFailed"), "error");
  });
}

function ToastCard({ tone, message }: { tone: ToastTone; message?: string }): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.card}>
      <Icon name={TOAST_ICONS[tone]} color={tones[tone].foreground} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard tone="success" message={text1} />,
  info: ({ text1, isVisible }) => isVisible && <ToastCard tone="info" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard tone="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 8} />;
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  message: { flexShrink: 1 },
}));
