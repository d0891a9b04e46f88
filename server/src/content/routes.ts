import { z } from "zod";

import type { RoutePlugin } from "../http/routePlugin";
import { contentResponseSchema, getContentBody } from "./contentResponse";
import { getPublishedState } from "./publishedContent";

/**
 * Untyped, because the handler sends JSON text, which Fastify passes through without serializing.
 */
const RESPONSE_SCHEMAS: Record<number, z.ZodType> = { 200: contentResponseSchema };

export const contentRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    "/content",
    {
      schema: {
        summary: "Get the published content, or its changes since an earlier response",
        querystring: z.object({
          since: z.iso.datetime({ offset: true }).optional().describe("The last `updatedAt`"),
        }),
        response: RESPONSE_SCHEMAS,
      },
    },
    async (request, reply) => {
      const state = await getPublishedState(database);
      const entityTag = `W/"${state.updatedAt}"`;
      void reply.headers({
        etag: entityTag,
        "cache-control": "public, max-age=0, must-revalidate",
      });
      if (request.headers["if-none-match"]?.includes(entityTag)) return reply.code(304).send();
      return reply
        .type("application/json; charset=utf-8")
        .send(getContentBody(state, request.query.since));
    },
  );
};
