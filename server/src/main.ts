import { SECOND_MS } from "@glannau/core/time/durations";
import type { FastifyInstance } from "fastify";

import { createServer } from "./createServer";
import { describeError } from "./describeError";
import { parseEnvironment, serverEnvironmentSchema } from "./environment";
import { createStdoutLogStream } from "./http/logging";

/** Shorter than the 30 s after which common process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Stops accepting connections and lets requests in progress finish, for up to
 * `SHUTDOWN_TIMEOUT_MS`.
 */
async function shutDown(server: FastifyInstance, signal: NodeJS.Signals): Promise<void> {
  server.log.info({ signal }, "shutting down");
  setTimeout(() => {
    server.log.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // A keep-alive connection that is busy now would otherwise stay open after its response.
  setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  await server.close();
}

async function startServer(): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const server = await createServer({
    databaseUrl: environment.DATABASE_URL,
    trustProxy: environment.TRUST_PROXY,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    logStream: createStdoutLogStream(),
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => void shutDown(server, signal));
  }
  await server.listen({ host: environment.HOST, port: environment.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(`The server could not start: ${describeError(error)}`);
  process.exit(1);
}
