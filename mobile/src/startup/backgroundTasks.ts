import { processReportQueue } from "@/reports/reportLifecycle";
import { getServices } from "@/services/services";

import { defineAlertingTasks, runPeriodicAlerting } from "./alerting";
import { hydrateStores } from "./hydrateStores";

export function defineBackgroundTasks(): void {
  defineAlertingTasks(hydrateStores);
  getServices().backgroundTask.define(async () => {
    await hydrateStores();
    await Promise.all([processReportQueue(), runPeriodicAlerting()]);
  });
}
