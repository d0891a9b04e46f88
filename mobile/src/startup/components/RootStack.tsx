import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { useTheme } from "@/ui/theme";

import { startForegroundTasks } from "../foregroundTasks";

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 the back swipe starts anywhere by default, and competes with panning a map or picture.
  fullScreenGestureEnabled: false,
};

export function RootStack(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  useEffect(() => startForegroundTasks(), []);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        {/* A native modal would cover the sheets and toasts on iOS, so the form uses only its animation. */}
        <Stack.Screen
          name="report/new"
          options={{ animation: "slide_from_bottom", gestureEnabled: false }}
        />
      </Stack>
    </ThemeProvider>
  );
}
