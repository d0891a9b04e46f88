import type { Content } from "@glannau/core/content/content";
import { findRecordsCentreId } from "@glannau/core/reports/routing";
import { addDays, getLondonDate } from "@glannau/core/time/londonTime";
import type { Database } from "@glannau/server/database/database";
import { importRecords } from "@glannau/server/records/importRecords";

const HEADER =
  "occurrenceID,scientificName,eventDate,individualCount,decimalLatitude,decimalLongitude";
const SAMPLES = [
  { ageDays: 3, count: 4 },
  { ageDays: 26, count: 1 },
];

/**
 * Imports made-up records of each species at its viewing localities, for "Recent records nearby".
 */
export async function loadSampleRecords(database: Database, content: Content): Promise<void> {
  const today = getLondonDate(new Date());
  for (const { id: recordsCentreId } of content.recordsCentres) {
    const localities = content.localities.filter(
      ({ lat, lon }) =>
        findRecordsCentreId({ type: "wildlife", lat, lon }, content.areas) === recordsCentreId,
    );
    const rows = content.species.flatMap((species) =>
      localities
        .filter(({ id }) => species.viewingLocalityIds.includes(id))
        .flatMap(({ id, lat, lon }, index) =>
          SAMPLES.map(({ ageDays, count }) =>
            [
              `sample-${species.id}-${id}-${ageDays}`,
              `"${species.scientificName}"`,
              addDays(today, -(ageDays + index)),
              count + index,
              lat,
              lon,
            ].join(","),
          ),
        ),
    );
    await importRecords(database, {
      recordsCentreId,
      csv: Buffer.from([HEADER, ...rows].join("\n")),
      today,
    });
  }
}
