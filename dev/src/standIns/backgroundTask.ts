import { runInBackground } from "@/logging/logFailure";
import type { BackgroundTaskService } from "@/services/backgroundTask";

let definedTask: (() => Promise<void>) | undefined;

/** The task runs only when the panel calls `runPeriodicTask`. */
export const standInBackgroundTask: BackgroundTaskService = {
  define(runTask) {
    definedTask = runTask;
  },
  schedule: () => Promise.resolve(),
};

export function runPeriodicTask(): void {
  if (definedTask) runInBackground("run the periodic task", definedTask());
}
