// Must be the first import: it installs the native modules.
import { executeTask, taskModule } from "./alertModules";

import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";

import { nativeBackgroundTask } from "@/native/backgroundTask";

jest.mock("expo-background-task");

it("registers the task with an interval of 15 minutes", async () => {
  await nativeBackgroundTask.schedule();

  expect(registerTaskAsync).toHaveBeenCalledWith("periodic-sync", { minimumInterval: 15 });
});

it.each([
  ["Success", () => Promise.resolve()],
  ["Failed", () => Promise.reject(new Error("I/O error"))],
])("reports %s to the OS once the task settles", async (expectedResult, runTask) => {
  nativeBackgroundTask.define(runTask);

  await executeTask("periodic-sync", {});

  expect(taskModule.notifyTaskFinishedAsync).toHaveBeenCalledWith("periodic-sync", {
    result: BackgroundTaskResult[expectedResult],
  });
});
