import type { SafariRegion } from "@glannau/core/content/safari";
import type { Species } from "@glannau/core/content/species";

import { useContent } from "@/content/contentStore";
import { useReports } from "@/reports/reportStore";

import { selectByIds } from "../regionContent";

interface Big5Item {
  species: Species;
  /** True if this phone holds a submitted report of the species, of any type. */
  isReported: boolean;
}

export function useBig5(region: SafariRegion | undefined): Big5Item[] {
  const reports = useReports();
  return selectByIds(useContent().species, region?.big5 ?? []).map((species) => ({
    species,
    isReported: reports.some(
      ({ speciesId, status }) => speciesId === species.id && status !== "draft",
    ),
  }));
}
