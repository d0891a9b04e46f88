import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { MAX_REPORT_JSON_BYTES } from "@glannau/core/reports/limits";
import { MINUTE_MS } from "@glannau/core/time/durations";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { centreRoutes } from "./centres/routes";
import { editorContentRoutes } from "./content/editorRoutes";
import { contentRoutes } from "./content/routes";
import { type Database, openDatabase } from "./database/database";
import { migrateDatabase } from "./database/migrate";
import { handleError } from "./http/errorHandler";
import { HttpError } from "./http/httpError";
import { DEFAULT_RATE_LIMIT_PER_MINUTE } from "./http/limits";
import { createLoggingOptions, type LogStream } from "./http/logging";
import { OPEN_API_OPTIONS } from "./http/openApi";
import { systemRoutes } from "./http/routes";
import { HELMET_OPTIONS } from "./http/securityHeaders";
import { mediaRoutes } from "./media/routes";
import { noticeRoutes } from "./notices/routes";
import { recordRoutes } from "./records/routes";
import { reportRoutes } from "./reports/routes";

declare module "fastify" {
  interface FastifyInstance {
    database: Database;
  }
}

/** The time allowed for receiving a request: enough for a 50 MB upload at 1.5 Mbit/s. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

const ROUTE_PLUGINS = [
  systemRoutes,
  reportRoutes,
  centreRoutes,
  recordRoutes,
  contentRoutes,
  editorContentRoutes,
  mediaRoutes,
  noticeRoutes,
];

export interface ServerOptions {
  databaseUrl: string;
  /** Whose X-Forwarded-For header gives the client's address for the rate limit. */
  trustProxy?: boolean | string;
  rateLimitPerMinute?: number;
  /** Receives JSON log lines. Without it nothing is logged. */
  logStream?: LogStream;
  getNow?: () => Date;
}

/**
 * Migrates the database and returns the server, not yet listening. Closing it closes
 * `server.database`.
 */
export async function createServer({
  databaseUrl,
  trustProxy = false,
  rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  logStream,
  getNow = () => new Date(),
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    ...createLoggingOptions(logStream),
    trustProxy,
    bodyLimit: MAX_REPORT_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request on an open connection is still served during shutdown, and the connection then closed.
    return503OnClosing: false,
  });

  const database = openDatabase(databaseUrl, (error) =>
    server.log.warn({ err: error }, "database connection lost"),
  );
  await migrateDatabase(database);
  server.decorate("database", database);
  server.decorateRequest("recordsCentreId", null);
  server.addHook("onClose", () => database.$client.end());

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, "notFound", "No route matches the method and path");
  });

  await server.register(helmet, HELMET_OPTIONS);
  await server.register(compress, { globalDecompression: false });
  await server.register(rateLimit, {
    global: false,
    max: rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
    allowList: (request) => request.url === "/health",
  });
  // The plugin's global mode runs after a route's token guard, so it would not count refusals.
  server.addHook("onRequest", server.rateLimit());
  await server.register(swagger, OPEN_API_OPTIONS);
  for (const routePlugin of ROUTE_PLUGINS) {
    await server.register(routePlugin, { database, getNow });
  }
  return server;
}
