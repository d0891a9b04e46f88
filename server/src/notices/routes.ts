import { noticeSchema, noticesResponseSchema } from "@glannau/core/content/notice";
import { z } from "zod";

import { requireEditor } from "../auth/guards";
import { getPublishedContent } from "../content/publishedContent";
import { createValidationError, HttpError } from "../http/httpError";
import type { RoutePlugin } from "../http/routePlugin";
import { listCurrentNotices, storeNotice, withdrawNotice } from "./noticeQueries";
import { noticeRequestSchema } from "./noticeRequest";

export const noticeRoutes: RoutePlugin = async (server, { database, getNow }) => {
  server.get(
    "/notices",
    {
      schema: {
        summary: "List the current habitat notices",
        response: { 200: noticesResponseSchema },
      },
    },
    async (_request, reply) => {
      void reply.header("cache-control", "no-cache");
      return { notices: await listCurrentNotices(database, getNow()) };
    },
  );

  server.post(
    "/editor/notices",
    {
      onRequest: requireEditor(database),
      schema: {
        summary: "Post a habitat notice",
        body: noticeRequestSchema,
        response: { 201: noticeSchema },
      },
    },
    async (request, reply) => {
      const now = getNow();
      const { expiresAt, zoneId } = request.body;
      if (new Date(expiresAt) <= now) {
        throw createValidationError({ expiresAt: `${expiresAt} is in the past` });
      }
      const { zones } = await getPublishedContent(database);
      if (zoneId !== undefined && !zones.some((zone) => zone.id === zoneId)) {
        throw createValidationError({ zoneId: `No published zone has the id "${zoneId}"` });
      }
      return reply.code(201).send(await storeNotice(database, request.body, now));
    },
  );

  server.delete(
    "/editor/notices/:id",
    {
      onRequest: requireEditor(database),
      schema: {
        summary: "Withdraw a habitat notice",
        params: z.object({ id: z.uuid() }),
        response: { 200: noticeSchema },
      },
    },
    async ({ params: { id } }) => {
      const notice = await withdrawNotice(database, id, getNow());
      if (!notice) throw new HttpError(404, "notFound", `No notice has the id ${id}`);
      return notice;
    },
  );
};
