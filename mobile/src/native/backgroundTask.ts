import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { logFailure } from "@/logging/logFailure";
import type { BackgroundTaskService } from "@/services/backgroundTask";

const TASK_NAME = "periodic-sync";
/** The shortest interval that Android allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const nativeBackgroundTask: BackgroundTaskService = {
  define(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch (error) {
        logFailure("run the periodic task", error);
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },
  schedule: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
