import { writeFile } from "node:fs/promises";
import path from "node:path";

import type { TideEvent } from "@glannau/core/content/tide";

/** Writes `events` to the content `directory`, one a line, ordered by port and time. Returns the file's path. */
export async function writeTideEventsFile(
  directory: string,
  events: readonly TideEvent[],
): Promise<string> {
  const filePath = path.join(directory, "tide-events.json");
  const lines = [...events]
    .sort(
      (first, second) =>
        first.portId.localeCompare(second.portId) ||
        Date.parse(first.time) - Date.parse(second.time),
    )
    .map((event) => JSON.stringify(event));
  await writeFile(filePath, `[\n${lines.join(",\n")}\n]\n`);
  return filePath;
}
