import { expect, it } from "vitest";

import { runFaultScenario } from "../bench/support/faultRun/runFaultScenario";

it("stores each of 50 reports once, with its photos, through every kind of fault", async () => {
  const result = await runFaultScenario({ seed: "1", reportCount: 50, serverKillInterval: 100 });

  expect(result.mismatches).toEqual([]);
  expect(result.storedReportCount).toBe(50);
  expect(result.storedPhotoCount).toBe(result.expectedPhotoCount);
  expect(result.expectedPhotoCount).toBeGreaterThan(20);
  expect(Object.keys(result.faultCounts).sort()).toEqual([
    "appRestart",
    "droppedRequest",
    "droppedResponse",
    "editDuringUpload",
    "errorAfterCommit",
    "errorBeforeCommit",
    "hang",
    "loginPage",
    "none",
    "serverKill",
  ]);
});
