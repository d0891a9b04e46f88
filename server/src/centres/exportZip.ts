import { open, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";

import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { Database } from "../database/database";
import { findCentrePhoto } from "../reports/photoQueries";
import type { CentreReport } from "./centreReport";
import { SPREADSHEET_FORMAT } from "./csvFormats";
import { generateCsv, readReportBatches } from "./exportCsv";
import type { FeedFilter } from "./feed";

// fflate writes no ZIP64 records, so an archive past either limit would be corrupt.
const MAX_ZIP_BYTES = 2 ** 32 - 1;
const MAX_ZIP_ENTRY_COUNT = 2 ** 16 - 1;

interface ZipEntry {
  file: ZipDeflate | ZipPassThrough;
  chunks: AsyncIterable<string> | Iterable<Buffer>;
}

interface ExportSummary {
  reportCount: number;
  photoCount: number;
}

async function* generateZip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    if (byteCount > MAX_ZIP_BYTES || entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new RangeError(
        `A ZIP file holds at most 4 GB and ${MAX_ZIP_ENTRY_COUNT} files. Export a shorter date range.`,
      );
    }
    pendingChunks.push(chunk);
  });

  for await (const { file, chunks } of entries) {
    entryCount += 1;
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(Buffer.from(chunk));
      yield* pendingChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* pendingChunks;
}

/** Yields the spreadsheet and then each photo that it names, adding their counts to `summary`. */
async function* generateEntries(
  database: Database,
  filter: FeedFilter,
  summary: ExportSummary,
): AsyncGenerator<ZipEntry> {
  const photos: { serverId: string; photoId: string; fileName: string }[] = [];

  async function* readBatchesCollectingPhotos(): AsyncGenerator<CentreReport[]> {
    for await (const batch of readReportBatches(database, filter)) {
      summary.reportCount += batch.length;
      for (const { serverId, photos: reportPhotos } of batch) {
        photos.push(
          ...reportPhotos.map(({ id, fileName }) => ({ serverId, photoId: id, fileName })),
        );
      }
      yield batch;
    }
  }
  yield {
    file: new ZipDeflate(SPREADSHEET_FORMAT.fileName),
    chunks: generateCsv(readBatchesCollectingPhotos(), SPREADSHEET_FORMAT),
  };

  for (const { fileName, ...photoKey } of photos) {
    const jpeg = await findCentrePhoto(database, {
      recordsCentreId: filter.recordsCentreId,
      ...photoKey,
    });
    if (!jpeg) {
      throw new Error(`Report ${photoKey.serverId} was revised during the export. Run it again.`);
    }
    summary.photoCount += 1;
    yield { file: new ZipPassThrough(`photos/${fileName}`), chunks: [jpeg] };
  }
}

/**
 * Writes `reports.csv` and `photos/` to a new ZIP file at `outputPath`, readable by its owner only.
 * It never overwrites a file, and removes its own on failure.
 */
export async function exportZip(
  database: Database,
  filter: FeedFilter,
  outputPath: string,
): Promise<ExportSummary> {
  const summary = { reportCount: 0, photoCount: 0 };
  const outputFile = await open(outputPath, "wx", 0o600);
  try {
    await pipeline(
      generateZip(generateEntries(database, filter, summary)),
      outputFile.createWriteStream(),
    );
  } catch (error) {
    await rm(outputPath);
    throw error;
  }
  return summary;
}
