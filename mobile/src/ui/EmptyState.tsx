import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { createThemedStyles, radii, useTheme } from "./theme";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, failed or not-found state: what happened, and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={44} />
      </View>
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
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 32,
  },
  iconCircle: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 12,
    borderRadius: radii.round,
    backgroundColor: colors.primaryContainer,
  },
  text: { width: "100%", maxWidth: 320, textAlign: "center" },
  action: { marginTop: 16 },
}));
