import type { Species } from "@glannau/core/content/species";
import type { LatLon } from "@glannau/core/geo/geometry";
import { formatGridReference, toGridPosition } from "@glannau/core/geo/gridReference";
import type { NearbyRecord } from "@glannau/core/reports/nearbyRecords";
import { sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { HECTAD_M, MONAD_M } from "./gridSquares";
import { normalizeScientificName } from "./parseRecord";

const MAX_RECORD_COUNT = 20;
const NEIGHBOUR_OFFSETS_M = [-HECTAD_M, 0, HECTAD_M];

/**
 * Returns the 10 km square that holds `point` and those round it; none if `point` is off the grid.
 */
function getSurroundingHectads(point: LatLon): string[] {
  const origin = toGridPosition(point);
  if (!origin) return [];

  return NEIGHBOUR_OFFSETS_M.flatMap((eastM) =>
    NEIGHBOUR_OFFSETS_M.map((northM) => ({
      eastingM: origin.eastingM + eastM,
      northingM: origin.northingM + northM,
    })),
  )
    .filter(({ eastingM, northingM }) => eastingM >= 0 && northingM >= 0)
    .map((position) => formatGridReference(position, HECTAD_M));
}

/**
 * Returns the newest records of `species` near `point`, at its public resolution. The filter and
 * the order use nothing finer than the 10 km square, so varying `point` reveals no finer position.
 */
export async function findNearbyRecords(
  database: Database,
  species: Species,
  point: LatLon,
): Promise<NearbyRecord[]> {
  const gridReference =
    species.publicResolutionM === MONAD_M ? sql`coalesce(monad, hectad)` : sql`hectad`;
  // The lateral join reads at most MAX_RECORD_COUNT index entries a square, whatever the table's size.
  const { rows } = await database.execute<NearbyRecord>(sql`
    select ${gridReference} as "gridReference", to_char(observed_on, 'YYYY-MM-DD') as "observedOn",
      count, records_centre_id as "recordsCentreId"
    from unnest(${sql.param(getSurroundingHectads(point))}::text[]) as nearby (reference)
    cross join lateral (
      select * from centre_records
      where scientific_name = ${normalizeScientificName(species.scientificName)}
        and hectad = nearby.reference and count is distinct from 0
      order by observed_on desc, occurrence_id desc
      limit ${MAX_RECORD_COUNT}
    ) as newest
    order by observed_on desc, occurrence_id desc
    limit ${MAX_RECORD_COUNT}`);
  return rows;
}
