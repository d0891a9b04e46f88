import { AppState } from "react-native";

/** Mounted screens do not imply the foreground: iOS also mounts them when it runs a background task. */
export function isAppInBackground(): boolean {
  return AppState.currentState === "background";
}
