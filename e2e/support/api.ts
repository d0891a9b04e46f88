import { fileURLToPath } from "node:url";

import { DEV_CENTRE_TOKENS, DEV_EDITOR_TOKEN } from "../../dev/server/devTokens";
import { createTemporaryDatabase } from "../../server/tests/support/postgres";
import { startServerProcess } from "../../server/tests/support/serverProcess";

const DEV_SERVER_PATH = fileURLToPath(new URL("../../dev/server/testMain.ts", import.meta.url));

export interface Api {
  url: string;
  databaseUrl: string;
  editorToken: string;
  centreTokens: typeof DEV_CENTRE_TOKENS;
  /** Stops the server and drops its database. */
  stop: () => Promise<void>;
}

/** Starts the dev server on a temporary database and a free loopback port, with `content/` published. */
export async function startApi(): Promise<Api> {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  try {
    const server = await startServerProcess(databaseUrl, DEV_SERVER_PATH);
    return {
      url: server.url,
      databaseUrl,
      editorToken: DEV_EDITOR_TOKEN,
      centreTokens: DEV_CENTRE_TOKENS,
      stop: async () => {
        await server.stop();
        await drop();
      },
    };
  } catch (error) {
    await drop();
    throw error;
  }
}
