import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const MAIN_PATH = fileURLToPath(new URL("../../src/main.ts", import.meta.url));

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends `signal` (SIGTERM by default) and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Starts the server at `entryPath` in its own process, on a free loopback port, with no effective
 * rate limit.
 */
export async function startServerProcess(
  databaseUrl: string,
  entryPath = MAIN_PATH,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", entryPath], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: "0",
      RATE_LIMIT_PER_MINUTE: "100000000",
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");

  let url: string | undefined;
  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    url = /listening at (http:\/\/[\d.:]+)/.exec(line)?.[1];
    if (url) break;
  }
  lines.close();
  // The server blocks once the pipe is full, so its log must still be read.
  child.stdout.resume();
  if (!url || child.pid === undefined) throw new Error(`${entryPath} exited before it listened`);

  return {
    url,
    pid: child.pid,
    stop: async (signal = "SIGTERM") => {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
