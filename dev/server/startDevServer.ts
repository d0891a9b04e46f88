import cors from "@fastify/cors";
import { storeToken } from "@glannau/server/auth/tokens";
import { createServer } from "@glannau/server/createServer";
import type { Database } from "@glannau/server/database/database";
import { parseEnvironment, serverEnvironmentSchema } from "@glannau/server/environment";

import { createDevDatabaseIfMissing, getDevDatabaseUrl } from "../../server/tests/support/postgres";
import { publishRepositoryContent } from "../../server/tests/support/reportContent";
import { DEV_CENTRE_TOKENS, DEV_EDITOR_TOKEN } from "./devTokens";
import { loadSampleRecords } from "./sampleRecords";

async function storeDevTokens(database: Database): Promise<void> {
  const label = "Development";
  await storeToken(database, DEV_EDITOR_TOKEN, { role: "editor", label });
  for (const [recordsCentreId, token] of Object.entries(DEV_CENTRE_TOKENS)) {
    await storeToken(database, token, { role: "centre", recordsCentreId, label });
  }
}

/**
 * Starts the production server with CORS, dev tokens, `content/` and sample records. Returns its
 * URL.
 */
export async function startDevServer(): Promise<string> {
  const environment = parseEnvironment(serverEnvironmentSchema, {
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  });
  await createDevDatabaseIfMissing();

  const server = await createServer({
    databaseUrl: environment.DATABASE_URL,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    logStream: process.stderr,
  });
  server.log.level = "warn";
  await server.register(cors);
  await storeDevTokens(server.database);
  await loadSampleRecords(server.database, await publishRepositoryContent(server.database));

  const url = await server.listen({ host: environment.HOST, port: environment.PORT });
  console.log(`API listening at ${url}`);
  return url;
}
