import {
  type Bilingual,
  getLocalizedText,
  type Language,
} from "@glannau/core/content/localizedText";
import { getGridReference, getGridResolutionM } from "@glannau/core/geo/gridReference";
import { findNearestLocality } from "@glannau/core/geo/localities";
import { REPORT_TYPES, SITE_CONDITIONS } from "@glannau/core/reports/report";
import { getLondonDate, getLondonTime } from "@glannau/core/time/londonTime";
import { z } from "zod";

import { type ReferenceData, UNKNOWN_SPECIES_PRIVACY } from "../records/referenceData";
import { HECTAD_M, MONAD_M } from "../records/gridSquares";
import type { FeedRow } from "./feed";

/** The licence that the report form's consent grants, as the NBN Atlas spells it. */
const REPORT_LICENCE = "CC-BY";

export const centreReportSchema = z.object({
  serverId: z
    .string()
    .describe("Permanent. A report that appears again replaces the earlier copy."),
  revision: z.int(),
  recordsCentreId: z.string(),
  type: z.enum(REPORT_TYPES),
  speciesId: z
    .string()
    .nullable()
    .describe("Null for archaeology, or if the recorder was not sure"),
  siteId: z.string().nullable().describe("Null for a species, or for a new site"),
  nameEn: z.string().nullable().describe("The name of the species or site"),
  nameCy: z.string().nullable(),
  scientificName: z.string().nullable(),
  taxonKey: z.string().nullable().describe("UK Species Inventory taxon version key"),
  isSensitive: z.boolean().describe("Also true for an unidentified or unknown species"),
  publicResolutionM: z
    .literal([MONAD_M, HECTAD_M])
    .nullable()
    .describe("For a sensitive report, the finest square that may be published"),
  nprn: z.int().nullable(),
  condition: z.enum(SITE_CONDITIONS).nullable(),
  count: z.int().nullable(),
  observedAt: z.string(),
  observedOn: z.string().describe("The date in Wales, as YYYY-MM-DD"),
  observedTime: z.string().describe("The time in Wales, as HH:mm"),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().nullable().describe("Null for a position chosen on the map"),
  gridReference: z.string().nullable().describe("No finer than accuracyM"),
  placeNameEn: z.string().nullable().describe("The nearest named place"),
  placeNameCy: z.string().nullable(),
  notes: z.string(),
  contactName: z.string().nullable().describe("Null once erased"),
  contactEmail: z.string().nullable().describe("Null once erased"),
  licence: z.string(),
  photos: z.array(z.object({ id: z.string(), fileName: z.string(), path: z.string() })),
  missingPhotoCount: z.int().describe("Declared photos that have not arrived"),
  receivedAt: z.string(),
});

/** A report as its records centre receives it. */
export type CentreReport = z.infer<typeof centreReportSchema>;

function getName(item: Bilingual<"name"> | undefined, language: Language): string | null {
  return item ? getLocalizedText(item, "name", language).text : null;
}

function listPhotos({ serverId, photoIds, storedPhotoIds }: FeedRow): CentreReport["photos"] {
  return photoIds
    .filter((id) => storedPhotoIds.includes(id))
    .map((id) => ({
      id,
      fileName: `${serverId}_${id}.jpg`,
      path: `/centre/reports/${serverId}/photos/${id}`,
    }));
}

export function toCentreReport(
  row: FeedRow,
  { speciesById, sitesById, localities }: ReferenceData,
): CentreReport {
  const isSite = row.type === "archaeology";
  const speciesId = isSite ? null : row.speciesId;
  const siteId = isSite ? row.siteId : null;
  const species = speciesById.get(speciesId ?? "");
  const site = sitesById.get(siteId ?? "");
  const privacy = species ?? UNKNOWN_SPECIES_PRIVACY;
  const isSensitive = !isSite && (privacy.isSensitive || privacy.publicResolutionM > MONAD_M);
  const locality = findNearestLocality(localities, row);

  return {
    serverId: row.serverId,
    revision: row.revision,
    recordsCentreId: row.recordsCentreId,
    type: row.type,
    speciesId,
    siteId,
    nameEn: getName(species ?? site, "en"),
    nameCy: getName(species ?? site, "cy"),
    scientificName: species?.scientificName ?? null,
    taxonKey: species?.taxonKey ?? null,
    isSensitive,
    publicResolutionM: isSensitive ? privacy.publicResolutionM : null,
    nprn: site?.nprn ?? null,
    condition: isSite ? row.condition : null,
    count: row.count,
    observedAt: row.observedAt.toISOString(),
    observedOn: getLondonDate(row.observedAt),
    observedTime: getLondonTime(row.observedAt),
    lat: row.lat,
    lon: row.lon,
    accuracyM: row.accuracyM,
    gridReference: getGridReference(row, getGridResolutionM(row.accuracyM)) ?? null,
    placeNameEn: getName(locality, "en"),
    placeNameCy: getName(locality, "cy"),
    notes: row.notes,
    contactName: row.contactName,
    contactEmail: row.contactEmail,
    licence: REPORT_LICENCE,
    photos: listPhotos(row),
    missingPhotoCount: row.photoIds.filter((id) => !row.storedPhotoIds.includes(id)).length,
    receivedAt: row.receivedAt.toISOString(),
  };
}
