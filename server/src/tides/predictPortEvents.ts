import type { TideEvent, TidePort } from "@glannau/core/content/tide";
import type { TimeRange } from "@glannau/core/time/timeRange";
import { z } from "zod";

import { readJsonFile } from "../content/directory/textFiles";
import { predictTideEvents, tideStationSchema } from "./predictTideEvents";

/** Returns the events of every port that has a `stationId`. Throws if `stationsPath` lacks one. */
export async function predictPortEvents(
  ports: readonly TidePort[],
  stationsPath: string,
  range: TimeRange,
): Promise<TideEvent[]> {
  const stations = z.array(tideStationSchema).safeParse(await readJsonFile(stationsPath));
  if (!stations.success) throw new Error(`${stationsPath}: ${z.prettifyError(stations.error)}`);

  return ports.flatMap((port) => {
    if (port.stationId === undefined) return [];
    const station = stations.data.find(({ id }) => id === port.stationId);
    if (station === undefined) {
      throw new Error(
        `stationId "${port.stationId}" of port "${port.id}" is not in ${stationsPath}`,
      );
    }
    return predictTideEvents(port.id, station, range);
  });
}
