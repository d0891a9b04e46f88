import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { EmptyStatePicture } from "./EmptyStatePicture";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { useTheme } from "./theme";
import { useIsLargeText } from "./useLayout";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, failed or not-found state: what happened, and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {isLargeText ? <IconDisc icon={icon} /> : <EmptyStatePicture icon={icon} />}
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={message} size="large" color={colors.primary} />
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 20,
  },
  text: { width: "100%", maxWidth: 320, textAlign: "center" },
  action: { minWidth: 160, marginTop: 16 },
});
