import { expect, it } from "vitest";

import { countFaults, createJudge } from "../bench/support/alertSimulation/judge";
import { replayTrack } from "../bench/support/alertSimulation/replayTrack";
import { createTracks } from "../bench/support/alertSimulation/tracks";
import { readBundledContent } from "../bench/support/content";

const { zones } = readBundledContent();
const tracks = createTracks(zones, 60, "test");
const judgeTrack = createJudge(zones);

function simulateTracks(getAlerts) {
  return countFaults(tracks.flatMap((track) => judgeTrack(track, getAlerts(track.fixes))));
}

it("raises no missed, false or duplicate alert on 60 noisy tracks", () => {
  const faults = simulateTracks((fixes) => replayTrack(zones, fixes));

  expect(faults).toEqual({ missedCount: 0, falseAlertCount: 0, duplicateCount: 0 });
});

it("counts missed entries when nothing alerts", () => {
  expect(simulateTracks(() => []).missedCount).toBeGreaterThan(0);
});

it("counts false and duplicate alerts when one zone alerts twice on every track", () => {
  const alert = { zoneId: "tenby", relation: "inside", fixIndex: 0 };

  const faults = simulateTracks(() => [alert, alert]);

  expect(faults.falseAlertCount).toBeGreaterThan(50);
  expect(faults.duplicateCount).toBe(60);
});
