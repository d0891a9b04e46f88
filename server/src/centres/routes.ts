import { Readable } from "node:stream";

import { photoIdSchema } from "@glannau/core/reports/report";
import { z } from "zod";

import { getRecordsCentreId, requireCentre } from "../auth/guards";
import { HttpError } from "../http/httpError";
import type { RoutePlugin } from "../http/routePlugin";
import { loadReferenceData } from "../records/referenceData";
import { findCentrePhoto } from "../reports/photoQueries";
import { centreReportSchema, toCentreReport } from "./centreReport";
import { DARWIN_CORE_FORMAT, SPREADSHEET_FORMAT } from "./csvFormats";
import { generateCsv, readReportBatches } from "./exportCsv";
import { assignFeedPositions, listTransferredIds, readFeedRows } from "./feed";

const DEFAULT_PAGE_SIZE = 500;
const MAX_PAGE_SIZE = 1000;
const CSV_FORMATS = { csv: SPREADSHEET_FORMAT, dwc: DARWIN_CORE_FORMAT };

const feedPageSchema = z.object({
  reports: z.array(centreReportSchema),
  nextCursor: z.string().describe("The next request's `after`. An empty page is the end for now."),
  transferredIds: z
    .array(z.string())
    .describe("The serverId of every report that a revision has moved to another centre"),
});

const feedSchema = {
  summary: "Read the centre's reports",
  querystring: z.object({
    format: z.enum(["json", "csv", "dwc"]).default("json"),
    after: z
      .string()
      .regex(/^\d{0,16}$/, "Expected the nextCursor of an earlier response")
      .default(""),
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_PAGE_SIZE)
      .default(DEFAULT_PAGE_SIZE)
      .describe("JSON only. A CSV file is not paged; its cursor is in the X-Next-Cursor header."),
  }),
  response: {
    200: {
      description: "The reports after the cursor",
      content: {
        "application/json": { schema: feedPageSchema },
        "text/csv": { schema: z.unknown() },
      },
    },
  },
};

const photoSchema = {
  summary: "Read a photo of one of the centre's reports",
  params: z.object({ id: z.string().describe("The report's serverId"), photoId: photoIdSchema }),
  response: {
    200: { description: "The photo", content: { "image/jpeg": { schema: z.unknown() } } },
  },
};

export const centreRoutes: RoutePlugin = async (server, { database, getNow }) => {
  const onRequest = requireCentre(database);

  server.get("/centre/reports", { onRequest, schema: feedSchema }, async (request, reply) => {
    const { format, after, limit } = request.query;
    const recordsCentreId = getRecordsCentreId(request);
    const lastPosition = await assignFeedPositions(database, recordsCentreId, getNow());
    const filter = { recordsCentreId, afterPosition: Number(after), lastPosition };

    if (format !== "json") {
      const chunks = generateCsv(readReportBatches(database, filter), CSV_FORMATS[format]);
      return reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", `attachment; filename="${CSV_FORMATS[format].fileName}"`)
        .header("x-next-cursor", lastPosition)
        .send(Readable.from(chunks, { highWaterMark: 1 }));
    }

    const rows = await readFeedRows(database, filter, limit);
    const referenceData = await loadReferenceData(database);
    return {
      reports: rows.map((row) => toCentreReport(row, referenceData)),
      nextCursor: String(rows.at(-1)?.feedPosition ?? filter.afterPosition),
      transferredIds: await listTransferredIds(database, recordsCentreId),
    };
  });

  server.get(
    "/centre/reports/:id/photos/:photoId",
    { onRequest, schema: photoSchema },
    async (request, reply) => {
      const { id: serverId, photoId } = request.params;
      const jpeg = await findCentrePhoto(database, {
        recordsCentreId: getRecordsCentreId(request),
        serverId,
        photoId,
      });
      if (!jpeg) {
        throw new HttpError(
          404,
          "notFound",
          `The centre has no photo ${photoId} of report ${serverId}`,
        );
      }
      return reply.type("image/jpeg").send(jpeg);
    },
  );
};
