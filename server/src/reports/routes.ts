import multipart from "@fastify/multipart";
import { getReportFieldErrors } from "@glannau/core/reports/fieldErrors";
import {
  photoUploadResponseSchema,
  reportRequestSchema,
  reportResponseSchema,
} from "@glannau/core/reports/report";
import { createServerReportSchema } from "@glannau/core/reports/validation";
import { z } from "zod";

import { HttpError } from "../http/httpError";
import type { RoutePlugin } from "../http/routePlugin";
import { encodePhotos } from "./encodePhotos";
import { extractReportJson, MULTIPART_OPTIONS, readParts } from "./multipart";
import { deleteUndeclaredPhotos, getDeclaredPhotoIds, savePhotos } from "./photoQueries";
import { createReportError } from "./reportError";
import { createReportSaver } from "./saveReport";

const submitReportSchema = {
  summary: "Submit a report, or a new revision of one",
  description:
    "Send JSON, or multipart/form-data with this JSON in a part named `report` and a part for each photo, named by its id.",
  rawBody: reportRequestSchema,
  response: { 200: reportResponseSchema },
};

const uploadPhotosSchema = {
  summary: "Upload photos that a report declared",
  params: z.object({ id: z.string().describe("The report's serverId") }),
  consumes: ["multipart/form-data"],
  rawBody: z.record(z.string(), z.file()).describe("One file part for each photo, named by its id"),
  response: { 200: photoUploadResponseSchema },
};

export const reportRoutes: RoutePlugin = async (server, { database, getNow }) => {
  const reportSchema = createServerReportSchema(getNow);
  const saveReport = createReportSaver(database);
  await server.register(multipart, MULTIPART_OPTIONS);

  server.post("/reports", { schema: submitReportSchema, compress: false }, async (request) => {
    const parts = request.isMultipart() ? await readParts(request) : undefined;
    const { data: report, error } = reportSchema.safeParse(
      parts ? extractReportJson(parts) : request.body,
    );
    if (error) throw createReportError(getReportFieldErrors(error.issues));

    const photos = parts ? await encodePhotos(parts, report.photoIds) : [];
    const serverId = await saveReport(report, getNow());
    if (report.revision > 1) await deleteUndeclaredPhotos(database, serverId);
    await savePhotos(database, serverId, photos);
    return { serverId };
  });

  server.post("/reports/:id/photos", { schema: uploadPhotosSchema }, async (request) => {
    const declaredPhotoIds = await getDeclaredPhotoIds(database, request.params.id);
    const parts = await readParts(request);
    if (parts.size === 0) {
      throw new HttpError(422, "validationFailed", "The body has no photo part");
    }

    await savePhotos(database, request.params.id, await encodePhotos(parts, declaredPhotoIds));
    return { photoIds: [...parts.keys()] };
  });
};
