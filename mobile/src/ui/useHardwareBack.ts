import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's back button call `onBack`, while `isEnabled` and the screen has focus. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || !isFocused || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
