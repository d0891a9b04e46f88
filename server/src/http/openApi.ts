import type { FastifyDynamicSwaggerOptions, SwaggerTransform } from "@fastify/swagger";
import { apiErrorBodySchema } from "@glannau/core/api/errorBody";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { z } from "zod";

declare module "fastify" {
  interface FastifySchema {
    /**
     * Documents a body that the handler reads itself, such as CSV or multipart. It is not
     * validated.
     */
    rawBody?: z.ZodType;
  }
}

function getSecurity(url: string): Record<string, string[]>[] {
  if (url.startsWith("/editor/")) return [{ editorToken: [] }];
  if (url.startsWith("/centre/")) return [{ centreToken: [] }];
  return [];
}

/**
 * Adds what every route shares to its schema: the error body, and the token that its path needs.
 */
const transformRoute: SwaggerTransform = (document) => {
  const { rawBody, body = rawBody, response, ...schema } = document.schema ?? {};
  return jsonSchemaTransform({
    ...document,
    schema: {
      ...schema,
      body,
      response: Object.assign({ default: apiErrorBodySchema }, response),
      security: getSecurity(document.url),
    },
  });
};

export const OPEN_API_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: "3.1.0",
    info: { title: "Glannau API", version: "1" },
    components: {
      securitySchemes: {
        editorToken: { type: "http", scheme: "bearer" },
        centreToken: { type: "http", scheme: "bearer" },
      },
    },
  },
  transform: transformRoute,
};
