import Constants from "expo-constants";

import { SNAPSHOT_GENERATED_AT } from "./bundledContent";

/** Returns an identifier that changes with the app's version and with its bundled content. */
export function getReleaseId(): string {
  return `${Constants.expoConfig?.version}+${SNAPSHOT_GENERATED_AT}`;
}
