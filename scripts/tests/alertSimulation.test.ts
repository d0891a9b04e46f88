import { expect, it } from "vitest";

import { countFaults, createJudge } from "../bench/support/alertSimulation/judge";
import { replayTrack } from "../bench/support/alertSimulation/replayTrack";
import { createTracks } from "../bench/support/alertSimulation/tracks";
import { readBundledZones } from "../bench/support/alertSimulation/zones";

const zones = readBundledZones();
const tracks = createTracks(zones, 60, "test");
const judgeTrack = createJudge(zones);

function simulateTracks(getAlerts) {
  return countFaults(tracks.flatMap((track) => judgeTrack(track, getAlerts(track.fixes))));
}

it("raises no missed, false or duplicate alert on 60 noisy tracks", () => {
  const faults = simulateTracks((fixes) => replayTrack(zones, fixes));

  expect(faults).toEqual({ missedCount: 0, falseAlertCount: 0, duplicateCount: 0 });
});

it("detects all three faults in alerts that are displaced by 550 m and doubled", () => {
  const faults = simulateTracks((fixes) => {
    const displacedFixes = fixes.map((fix) => ({ ...fix, lat: fix.lat + 0.005 }));
    return replayTrack(zones, displacedFixes).flatMap((alert) => [alert, alert]);
  });

  expect(faults.missedCount).toBeGreaterThan(0);
  expect(faults.falseAlertCount).toBeGreaterThan(0);
  expect(faults.duplicateCount).toBeGreaterThan(0);
});
