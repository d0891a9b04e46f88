import { join } from "node:path";

import { beforeAll, beforeEach, vi } from "vitest";

import { createToken } from "../../src/auth/tokens";
import { createContentProgram } from "../../src/cli/contentProgram";
import { contentItems, publications } from "../../src/content/tables";
import { notices } from "../../src/notices/tables";
import { createContentDirectory, createTemporaryDirectory } from "./contentFixtures";
import { setUpTestServer } from "./testServer";

const logSpy = vi.spyOn(console, "log").mockImplementation(() => {});

/** Points `API_URL` and `EDITOR_TOKEN` at a test server that is empty before each test. */
export function setUpEditorCli() {
  const api = setUpTestServer();

  beforeAll(async () => {
    vi.stubEnv("API_URL", await api.server.listen({ host: "127.0.0.1", port: 0 }));
    vi.stubEnv("EDITOR_TOKEN", await createToken(api.database, { role: "editor" }));
  });

  beforeEach(() => api.clearTables(contentItems, publications, notices));

  return api;
}

/** Returns what the command printed. */
export async function runCommand(...commandArguments) {
  logSpy.mockClear();
  await createContentProgram().parseAsync(commandArguments, { from: "user" });
  return logSpy.mock.calls.join("\n");
}

export async function createPublishedDirectory() {
  const directory = await createContentDirectory();
  await runCommand("publish", directory);
  return directory;
}

export async function pullNewDirectory() {
  const directory = join(await createTemporaryDirectory(), "pulled");
  await runCommand("pull", directory);
  return directory;
}
