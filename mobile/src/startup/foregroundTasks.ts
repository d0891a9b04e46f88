import { startContentSync } from "@/content/contentLifecycle";
import { runInBackground } from "@/logging/logFailure";
import { startConnectionWatch } from "@/network/connectionStore";
import { startReportQueue } from "@/reports/reportLifecycle";
import { getServices } from "@/services/services";
import type { Unsubscribe } from "@/services/subscription";

import { startAlerting } from "./alerting";

/** Starts the work that runs while the screens are mounted, and returns a function that stops it. */
export function startForegroundTasks(): Unsubscribe {
  runInBackground("schedule the periodic task", getServices().backgroundTask.schedule());
  const subscriptions = [
    ...startConnectionWatch(),
    ...startContentSync(),
    ...startReportQueue(),
    ...startAlerting(),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
