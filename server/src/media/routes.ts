import { mediaPathSchema } from "@glannau/core/content/fields";
import { MEDIA_CONTENT_TYPE, mediaFileSchema, toMediaPath } from "@glannau/core/content/media";
import { z } from "zod";

import { requireEditor } from "../auth/guards";
import { createValidationError, HttpError } from "../http/httpError";
import { MAX_UPLOAD_BYTES } from "../http/limits";
import type { RoutePlugin } from "../http/routePlugin";
import { encodeMedia, MEDIA_KINDS } from "./encodeMedia";
import { findMediaJpeg, storeMedia } from "./mediaQueries";

const UPLOAD_CONTENT_TYPES = [
  "application/octet-stream",
  "image/jpeg",
  "image/png",
  "image/webp",
  "image/tiff",
];

export const mediaRoutes: RoutePlugin = async (server, { database }) => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(UPLOAD_CONTENT_TYPES, { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );

  server.get(
    "/media/:key",
    {
      schema: {
        summary: "Get an editor's image by its SHA-256",
        params: z.object({ key: z.string() }),
        produces: [MEDIA_CONTENT_TYPE],
      },
    },
    async ({ params: { key } }, reply) => {
      const isValidKey = mediaPathSchema.safeParse(toMediaPath(key)).success;
      const jpeg = isValidKey ? await findMediaJpeg(database, key) : undefined;
      if (!jpeg) throw new HttpError(404, "notFound", "No image has this key");
      return reply
        .type(MEDIA_CONTENT_TYPE)
        .header("cache-control", "public, max-age=31536000, immutable")
        .send(jpeg);
    },
  );

  server.post(
    "/editor/media",
    {
      onRequest: requireEditor(database),
      bodyLimit: MAX_UPLOAD_BYTES,
      schema: {
        summary: "Upload a photo or an equirectangular panorama",
        querystring: z.object({ kind: z.enum(MEDIA_KINDS) }),
        consumes: UPLOAD_CONTENT_TYPES,
        rawBody: z.string().meta({ format: "binary" }),
        response: { 201: mediaFileSchema },
      },
    },
    async ({ body, query }, reply) => {
      if (!Buffer.isBuffer(body)) {
        throw createValidationError({ body: "Expected the bytes of an image" });
      }
      return reply.code(201).send(await storeMedia(database, await encodeMedia(body, query.kind)));
    },
  );
};
