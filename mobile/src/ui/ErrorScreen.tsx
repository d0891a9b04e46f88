import type { ErrorBoundaryProps } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { runInBackground } from "@/logging/logFailure";

import { EmptyState } from "./EmptyState";
import { createThemedStyles, SCREEN_MARGIN } from "./theme";

/** Replaces the app after a rendering error, so it relies on none of the root layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      <EmptyState
        icon="lifebuoy"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{
          label: t("common.retry"),
          onPress: () => runInBackground("render the app again", retry()),
        }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SCREEN_MARGIN },
}));
