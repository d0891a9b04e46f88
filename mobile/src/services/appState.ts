import { AppState } from "react-native";

import type { Unsubscribe } from "./subscription";

/** Calls `listener` each time the app returns to the foreground. */
export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "active") listener();
  });
  return () => subscription.remove();
}

/** Mounted screens do not imply the foreground: iOS also mounts them when it runs a background task. */
export function isAppInBackground(): boolean {
  return AppState.currentState === "background";
}
