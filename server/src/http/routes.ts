import { sql } from "drizzle-orm";
import { z } from "zod";

import { HttpError } from "./httpError";
import type { RoutePlugin } from "./routePlugin";

export const systemRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    "/health",
    {
      schema: {
        summary: "Check that the database answers",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async (request) => {
      try {
        await database.execute(sql`select 1`);
      } catch (error) {
        request.log.error({ err: error }, "health check failed");
        throw new HttpError(503, "unavailable", "The database is unreachable");
      }
      return { status: "ok" as const };
    },
  );

  server.get("/openapi.json", { schema: { hide: true } }, async () => server.swagger());
};
