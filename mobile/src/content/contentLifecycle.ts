import { runInBackground } from "@/logging/logFailure";
import { onReconnect } from "@/network/connectionStore";
import { onForeground } from "@/services/appState";
import type { Unsubscribe } from "@/services/subscription";

import { resetContent, syncContent } from "./contentSync";
import { cancelMediaDownload } from "./mediaDownload";

export { loadCachedContent } from "./contentSync";

export function clearCachedContent(): Promise<void> {
  cancelMediaDownload();
  return resetContent();
}

/** Syncs now, on each return to the foreground and on reconnection. The user sees no failure. */
export function startContentSync(): Unsubscribe[] {
  const startSync = (): void => runInBackground("sync the content", syncContent());
  startSync();
  return [onForeground(startSync), onReconnect(startSync)];
}
