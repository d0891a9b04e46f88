import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { Onboarding } from "@/onboarding/components/Onboarding";
import { usePreferences } from "@/preferences/preferencesStore";
import { SheetHost } from "@/ui/SheetHost";
import { createThemedStyles } from "@/ui/theme";
import { ToastHost } from "@/ui/toast";

import { useIsAppReady } from "../useIsAppReady";
import { RootStack } from "./RootStack";

export function RootLayout(): ReactElement | null {
  const styles = useStyles();
  const isReady = useIsAppReady();
  const { hasCompletedOnboarding } = usePreferences();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView testID="app-root" style={styles.root}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <SheetHost>{hasCompletedOnboarding ? <RootStack /> : <Onboarding />}</SheetHost>
      </KeyboardProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
