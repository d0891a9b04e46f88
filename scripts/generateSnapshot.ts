// Writes the content that ships inside the app.
import { writeFile } from "node:fs/promises";

import { loadContentDirectory } from "@glannau/server/content/loadContentDirectory";

const SNAPSHOT_PATH = "mobile/assets/content/snapshot.json";

await writeFile(SNAPSHOT_PATH, JSON.stringify(await loadContentDirectory("content")));
console.log(`Wrote ${SNAPSHOT_PATH}`);
