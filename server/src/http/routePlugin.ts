import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import type { Database } from "../database/database";

interface RouteOptions {
  database: Database;
  getNow: () => Date;
}

/** The routes of one feature. */
export type RoutePlugin = FastifyPluginAsyncZod<RouteOptions>;
