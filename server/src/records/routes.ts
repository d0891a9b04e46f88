import { contentIdSchema } from "@glannau/core/content/fields";
import { latitudeSchema, longitudeSchema } from "@glannau/core/geo/geometry";
import { nearbyRecordsResponseSchema } from "@glannau/core/reports/nearbyRecords";
import { getLondonDate } from "@glannau/core/time/londonTime";
import { z } from "zod";

import { getRecordsCentreId, requireCentre } from "../auth/guards";
import { CsvError } from "../csv/readCsv";
import { createMediaTypeError, HttpError } from "../http/httpError";
import { MAX_UPLOAD_BYTES } from "../http/limits";
import type { RoutePlugin } from "../http/routePlugin";
import { importRecords } from "./importRecords";
import { findNearbyRecords } from "./nearbyRecords";
import { normalizeScientificName } from "./parseRecord";
import { loadReferenceData } from "./referenceData";

const nearbyRecordsSchema = {
  summary: "List the centres' newest records of a species near a point",
  querystring: z.object({
    speciesId: contentIdSchema,
    lat: z.coerce.number().pipe(latitudeSchema),
    lon: z.coerce.number().pipe(longitudeSchema),
  }),
  response: { 200: nearbyRecordsResponseSchema },
};

const uploadSchema = {
  summary: "Add or update the centre's records, all or nothing",
  consumes: ["text/csv"],
  rawBody: z.string().describe("UTF-8 CSV with Darwin Core columns"),
  response: {
    200: z.object({
      recordCount: z.int(),
      unmatchedNames: z
        .array(z.string())
        .describe(
          "Scientific names that no species in the guide has. Their records are stored but not shown.",
        ),
    }),
  },
};

export const recordRoutes: RoutePlugin = async (server, { database, getNow }) => {
  server.addContentTypeParser("text/csv", { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );

  server.get("/records", { schema: nearbyRecordsSchema }, async (request) => {
    const { speciesId, ...point } = request.query;
    const species = (await loadReferenceData(database)).speciesById.get(speciesId);
    return { records: species ? await findNearbyRecords(database, species, point) : [] };
  });

  server.post(
    "/centre/records",
    { onRequest: requireCentre(database), bodyLimit: MAX_UPLOAD_BYTES, schema: uploadSchema },
    async (request) => {
      if (!Buffer.isBuffer(request.body)) throw createMediaTypeError(request);

      const { speciesById } = await loadReferenceData(database);
      const upload = {
        recordsCentreId: getRecordsCentreId(request),
        csv: request.body,
        today: getLondonDate(getNow()),
      };
      try {
        const { recordCount, scientificNames } = await importRecords(database, upload);
        for (const { scientificName } of speciesById.values()) {
          scientificNames.delete(normalizeScientificName(scientificName));
        }
        return { recordCount, unmatchedNames: [...scientificNames].sort() };
      } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new HttpError(422, "csvInvalid", `Nothing was imported. ${error.message}`);
      }
    },
  );
};
