import { CONTENT_DIRECTORY } from "@glannau/server/content/directory/layout";
import { createEditorClient } from "@glannau/server/content/editor/editorClient";
import { publishDirectory } from "@glannau/server/content/editor/publishDirectory";
import { describeError } from "@glannau/server/describeError";

import { DEV_CENTRE_TOKENS, DEV_EDITOR_TOKEN } from "./devTokens";
import { startDevServer } from "./startDevServer";

async function runDevServer(): Promise<void> {
  const url = await startDevServer();
  // Changes nothing, but records content/ as current, so that the next publish needs no --overwrite.
  const client = createEditorClient({ API_URL: url, EDITOR_TOKEN: DEV_EDITOR_TOKEN });
  await publishDirectory(client, CONTENT_DIRECTORY, {});

  console.log(`Editor token: ${DEV_EDITOR_TOKEN}`);
  console.log(`Centre tokens: ${Object.values(DEV_CENTRE_TOKENS).join(", ")}`);
}

runDevServer().catch((error: unknown) => {
  console.error(`The API did not start. ${describeError(error)}`);
  process.exit(1);
});
