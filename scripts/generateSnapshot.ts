// Writes the content that ships inside the app.
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";

import { loadContentDirectory } from "@glannau/server/content/loadContentDirectory";

const SNAPSHOT_PATH = "mobile/assets/content/snapshot.json";
const SNAPSHOT_INFO_PATH = "mobile/assets/content/snapshotInfo.json";

const snapshotText = JSON.stringify(await loadContentDirectory("content", console.warn));

// After an update the app prefers the newer of its cache and the snapshot, so an unchanged snapshot keeps its time.
if (existsSync(SNAPSHOT_PATH) && snapshotText === (await readFile(SNAPSHOT_PATH, "utf8"))) {
  console.log(`${SNAPSHOT_PATH} is up to date`);
} else {
  await writeFile(SNAPSHOT_PATH, snapshotText);
  await writeFile(SNAPSHOT_INFO_PATH, JSON.stringify({ generatedAt: new Date() }));
  console.log(`Wrote ${SNAPSHOT_PATH}`);
}
