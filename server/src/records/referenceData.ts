import type { Locality } from "@glannau/core/content/locality";
import type { Site } from "@glannau/core/content/site";
import type { Species } from "@glannau/core/content/species";

import { getPublishedState } from "../content/publishedContent";
import type { Database } from "../database/database";
import { HECTAD_M } from "./gridSquares";

/** No editor maintains the sensitivity of an unpublished species, so it gets the strictest. */
export const UNKNOWN_SPECIES_PRIVACY = { isSensitive: true, publicResolutionM: HECTAD_M } as const;

/** The content that reports and records refer to, including species and sites since removed. */
export interface ReferenceData {
  speciesById: Map<string, Species>;
  sitesById: Map<string, Site>;
  localities: Locality[];
}

export async function loadReferenceData(database: Database): Promise<ReferenceData> {
  const { rows, content } = await getPublishedState(database);
  const speciesById = new Map<string, Species>();
  const sitesById = new Map<string, Site>();
  for (const { type, id, data, isDeleted } of rows) {
    if (type === "sites") sitesById.set(id, data as Site);
    if (type === "species") {
      const species = data as Species;
      speciesById.set(id, isDeleted ? { ...species, ...UNKNOWN_SPECIES_PRIVACY } : species);
    }
  }
  return { speciesById, sitesById, localities: content.localities };
}
