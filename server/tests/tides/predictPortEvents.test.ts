import { expect, it } from "vitest";

import { predictPortEvents } from "../../src/tides/predictPortEvents";
import { createTemporaryFile } from "../support/contentFixtures";

it("names the field that a station lacks", async () => {
  const stationsPath = await createTemporaryFile('[{"id": "ticon/fishguard-fis-gbr-bodc"}]');

  await expect(predictPortEvents([], stationsPath, { startMs: 0, endMs: 0 })).rejects.toThrow(
    "mslAboveChartDatumM",
  );
});
